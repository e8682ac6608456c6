import { act, screen, waitFor } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { FakeFileCache } from "@/dev/testing/FakeFileCache";
import { fillField, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";
import { endSession } from "@/stores/session";

function createApi() {
  const api = new FakeApi();
  const selenite = api.crystals.add({ name: "Selenite", waterRating: "avoid" });
  api.items.add({ catalogueNumber: 1, crystalId: selenite.id, storageLocation: "Bathroom" });
  return api;
}

async function openMenuItem(api: FakeApi, label: RegExp) {
  const fileCache = new FakeFileCache();
  await renderApp({ api, path: "collection", services: { fileCache } });
  await screen.findByRole("button", { name: "Selenite" });
  await pressControl("More");
  await pressControl(label);
  return fileCache;
}

describe("export", () => {
  it("hands the ZIP to the share sheet", async () => {
    const { sharedFiles } = await openMenuItem(createApi(), /Export everything/);

    await pressControl("Export and share");

    await waitFor(() =>
      expect(sharedFiles).toMatchObject([{ mimeType: "application/zip", text: "ZIP" }]),
    );
  });

  it("shows the server's refusal and shares nothing", async () => {
    const api = createApi();
    api.refuseRoute("GET /items/export", { status: 429, message: "Too many tries." });
    const { sharedFiles } = await openMenuItem(api, /Export everything/);

    await pressControl("Export and share");

    expect(await screen.findByText("Too many tries.")).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });

  it("can be tried again after a failed connection", async () => {
    const api = createApi();
    const { sharedFiles } = await openMenuItem(api, /Export everything/);
    api.isReachable = false;
    await pressControl("Export and share");
    await screen.findByText("You're offline");
    api.isReachable = true;

    await pressControl("Export and share");

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
  });

  it("erases cached files on sign-out", async () => {
    const { deleteFiles } = await openMenuItem(createApi(), /Export everything/);

    await act(async () => endSession());

    expect(deleteFiles).toHaveBeenCalled();
  });
});

describe("labels", () => {
  async function makeLabel({ sharedFiles }: FakeFileCache) {
    await pressControl("Select all", "link");
    await pressControl("Make 1 label");
    await waitFor(() => expect(sharedFiles).toHaveLength(1));
  }

  it("hands the PDF to the share sheet", async () => {
    const fileCache = await openMenuItem(createApi(), /Print labels/);

    await makeLabel(fileCache);

    expect(fileCache.sharedFiles).toMatchObject([{ name: "druzy-labels.pdf" }]);
  });

  it("requests only the stones that match a search", async () => {
    const api = createApi();
    const geode = api.items.add({ catalogueNumber: 2, customName: "Geode" });
    const fileCache = await openMenuItem(api, /Print labels/);

    await fillField("Search stones", "geode");
    await makeLabel(fileCache);

    expect(api.getRequests("POST /items/labels")).toMatchObject([
      { body: { itemIds: [geode.id] } },
    ]);
  });

  it("requests the chosen paper size", async () => {
    const api = createApi();
    const fileCache = await openMenuItem(api, /Print labels/);

    await pressControl("Paper: A4");
    await pressControl(/^Letter/, "option");
    await makeLabel(fileCache);

    expect(api.getRequests("POST /items/labels")).toMatchObject([
      { body: { paperSize: "letter" } },
    ]);
  });
});

describe("care overview", () => {
  it("flags the selenite in the bathroom after a cold start offline", async () => {
    const api = createApi();
    await openMenuItem(api, /Care overview/);
    screen.unmount();
    api.isReachable = false;

    await openMenuItem(api, /Care overview/);

    expect(await screen.findByText("Damp can damage it here.")).toBeOnTheScreen();
  });
});
