import { screen } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";

import { FakeApi } from "@/dev/api/FakeApi";
import { openDeepLink, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

async function openSelenite() {
  const api = new FakeApi();
  const crystal = api.crystals.add({
    name: "Selenite",
    description: "Clear gypsum.",
    waterRating: "avoid",
  });
  await renderApp({ api, path: `items/${api.items.add({ crystalId: crystal.id }).id}` });
}

it("shows the crystal's care warnings", async () => {
  await openSelenite();

  expect(await screen.findByText("Keep dry")).toBeOnTheScreen();
});

it("links to the guide entry", async () => {
  await openSelenite();

  await pressControl(/^Selenite/);

  expect(await screen.findByText("Clear gypsum.")).toBeOnTheScreen();
});

it("opens Item Edit from the drawing of an item without photos", async () => {
  await openSelenite();

  await pressControl("Add your photo");

  expect(await screen.findByRole("heading", { name: "Edit stone" })).toBeOnTheScreen();
});

it("offers to identify an unidentified item", async () => {
  const api = new FakeApi();
  const item = api.items.add({ photos: [api.photos.add()] });

  await renderApp({ api, path: `items/${item.id}` });

  expect(await screen.findByRole("button", { name: "Identify" })).toBeOnTheScreen();
});

it("says that a linked item is not in the collection", async () => {
  await renderApp({ path: `items/${randomUUID()}` });

  expect(await screen.findByText("Not in your collection")).toBeOnTheScreen();
});

it("opens a linked item that another device has just added", async () => {
  const { api } = await renderApp({ path: "collection" });
  await screen.findByText(/^No crystals yet/);

  await openDeepLink(`items/${api.items.add({ notes: "Added on the tablet" }).id}`);

  expect(await screen.findByText("Added on the tablet")).toBeOnTheScreen();
});

it("asks a guest who follows a link to sign in", async () => {
  await renderApp({ isSignedIn: false, path: `items/${randomUUID()}` });

  expect(await screen.findByText("Is this your stone?")).toBeOnTheScreen();
});
