import { act, screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { FakeApi } from "@/dev/api/FakeApi";
import { buildReferencePhoto } from "@/dev/api/editing";
import { pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderEditor } from "@/dev/testing/renderEditor";

async function openReferences(embeddedCount: number) {
  const api = new FakeApi();
  const crystal = api.crystals.add({ name: "Larvikite", identifiable: false });
  api.referencePhotos.rows = Array.from({ length: embeddedCount }, () =>
    buildReferencePhoto({ crystalId: crystal.id, isEmbedded: true }),
  );
  const services = await renderEditor(api, "Guide entries", /^Larvikite/, /^Reference photos/);
  return { api, crystal, services };
}

async function addPhoto() {
  await pressControl("Add photos");
  await pressControl("Choose from gallery");
}

it("counts a photo only once it is embedded", async () => {
  await openReferences(2);

  await addPhoto();

  await screen.findByText("Processing");
  expect(screen.getByText("2 of 5 ready")).toBeOnTheScreen();
});

it("updates the guide when the worker makes the crystal identifiable", async () => {
  const { crystal } = await openReferences(5);
  await screen.findByText(/once its photos are processed/);

  crystal.identifiable = true;

  await screen.findByText(/More photos refine/);
  await pressControl("Back");
  expect(await screen.findByText("Identifiable by photo")).toBeOnTheScreen();
});

it("retries a failed upload without picking the photo again", async () => {
  const { api } = await openReferences(0);
  api.refuseRoute("POST /photos");
  await addPhoto();
  await screen.findByText("Not every photo was added.");
  api.restoreRoute("POST /photos");

  await pressControl("Retry");

  expect(await screen.findByText("Processing")).toBeOnTheScreen();
});

it("keeps a failed batch when the picker is cancelled", async () => {
  const { api } = await openReferences(0);
  api.refuseRoute("POST /photos");
  await addPhoto();
  await screen.findByText("Not every photo was added.");
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  await addPhoto();
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("removes a photo once confirmed", async () => {
  const { services } = await openReferences(2);

  await pressControl("Remove photo 1");
  await pressAlertButton(services, "Remove");

  expect(await screen.findByText("Add 4 more photos to make it identifiable.")).toBeOnTheScreen();
});
