import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressControl } from "@/dev/testing/actions";
import { renderEditor } from "@/dev/testing/renderEditor";
import { readPosition } from "@/services/readPosition";

jest.mock("@/services/readPosition");

async function openListing() {
  const api = new FakeApi();
  const listing = api.listings.add({ name: "Rock Shop" });
  await renderEditor(api, "Directory listings", /^Rock Shop/);
  return listing;
}

it("saves pasted coordinates", async () => {
  const listing = await openListing();

  await fillField("Coordinates", " 23.7° S, 133.88° E ");
  await pressControl("Save");

  await screen.findByText("Saved");
  expect(listing).toMatchObject({ lat: -23.7, lng: 133.88 });
});

it.each(["", "near the station", "133.88, -23.7"])("refuses the coordinates %j", async (text) => {
  await openListing();

  await fillField("Coordinates", text);
  await pressControl("Save");

  expect(await screen.findByText(/^Enter a latitude and a longitude/)).toBeOnTheScreen();
});

it("takes coordinates from the current position", async () => {
  jest.mocked(readPosition).mockResolvedValue({ coordinates: { lat: 48.85, lng: 2.35 } });
  await openListing();

  await pressControl("Use my location");

  await waitFor(() =>
    expect(screen.getByLabelText("Coordinates")).toHaveDisplayValue("48.85, 2.35"),
  );
});

it("reads the current position with high accuracy", async () => {
  jest.mocked(readPosition).mockResolvedValue({ coordinates: { lat: 48.85, lng: 2.35 } });
  await openListing();

  await pressControl("Use my location");
  await screen.findByDisplayValue("48.85, 2.35");

  expect(readPosition).toHaveBeenCalledWith({ isUserInitiated: true, isHighAccuracy: true });
});

it("takes coordinates from a city", async () => {
  await openListing();

  await pressControl("Choose a city");
  await fillField("Search for a city", "salem");
  await pressControl(/^Salem/);

  expect(await screen.findByLabelText("Coordinates")).toHaveDisplayValue("42.51954, -70.89672");
});

it("marks a listing that was switched off", async () => {
  await openListing();
  const activeSwitch = await screen.findByRole("switch", { name: "Active" });

  await act(async () => fireEvent(activeSwitch, "valueChange", false));
  await pressControl("Save");

  expect(await screen.findByRole("button", { name: /^Rock Shop. Inactive/ })).toBeOnTheScreen();
});

it("explains a website that is not a web address", async () => {
  await openListing();

  await fillField("Website", "rock shop");
  await pressControl("Save");

  expect(await screen.findByText(/^Enter a full web address/)).toBeOnTheScreen();
});
