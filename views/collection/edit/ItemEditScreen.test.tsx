import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import {
  enterNewCategory,
  openNamedItemForm,
  openNewItemForm,
  saveNewItem,
  waitOneSecond,
} from "@/dev/testing/itemForm";
import { renderApp } from "@/dev/testing/renderApp";

const MISSING_NAME_MESSAGE = "Add a photo, a crystal or a name.";

async function enterCustomCrystal(name: string) {
  await pressControl(/^Crystal:/);
  await fillField("Search crystals", name);
  await pressControl(`Use “${name}”`);
}

async function pickAcquiredDate(date: Date) {
  await pressControl(/^Acquired on:/);
  const picker = await screen.findByTestId("date-picker");
  await act(async () => fireEvent(picker, "change", date));
  if (Platform.OS === "ios") await pressControl("Done");
}

describe("a new item", () => {
  it("acceptance check 5: shows in the grid, under its new category and in Detail", async () => {
    await openNamedItemForm();
    await fillField("Notes", "From the spring show");
    await fillField("Intention", "calm");
    await fillField("Storage location", "bedroom shelf");
    await enterNewCategory("Quartz");

    await saveNewItem();
    await pressControl("Quartz", "checkbox");

    expect(screen.getAllByTestId("item-tile")).toHaveLength(1);
    await pressControl("Beach find");
    expect(await screen.findByText("From the spring show")).toBeOnTheScreen();
    expect(screen.getByText("calm")).toBeOnTheScreen();
    expect(screen.getByText("bedroom shelf")).toBeOnTheScreen();
    expect(screen.getByText("Quartz")).toBeOnTheScreen();
  });

  it("is saved without downloading the collection again", async () => {
    const { api } = await openNamedItemForm();

    await saveNewItem();

    expect(api.getRequests("GET /items")).toHaveLength(1);
  });

  it("needs a photo, a crystal or a name", async () => {
    await openNewItemForm();

    await pressControl("Save");

    expect(await screen.findByText(MISSING_NAME_MESSAGE)).toBeOnTheScreen();
  });

  it("stops asking for a name once it has a crystal", async () => {
    await openNewItemForm();
    await pressControl("Save");
    await screen.findByText(MISSING_NAME_MESSAGE);

    await enterCustomCrystal("Beach flint");

    expect(screen.queryByText(MISSING_NAME_MESSAGE, { includeHiddenElements: true })).toBeNull();
  });

  it("takes a crystal as free text", async () => {
    const { api } = await openNewItemForm();

    await enterCustomCrystal("Beach flint");
    await saveNewItem();

    expect(api.items.rows).toMatchObject([{ crystalId: null, customCrystalName: "Beach flint" }]);
  });

  it("is unidentified when it has only a photo", async () => {
    await openNewItemForm();

    await pressControl("Add a photo");
    await pressControl(/gallery/i);
    await saveNewItem();

    expect(await screen.findByText("Unidentified stone")).toBeOnTheScreen();
  });

  it("takes a suggested storage location", async () => {
    const api = new FakeApi();
    api.items.add({ customName: "Citrine", storageLocation: "Bedroom shelf" });
    await openNewItemForm(api);

    await pressControl("Bedroom shelf");

    expect(screen.getByLabelText("Storage location")).toHaveDisplayValue("Bedroom shelf");
  });

  it("takes the local day of a date that is on the next day in UTC", async () => {
    const { api } = await openNamedItemForm();

    await pickAcquiredDate(new Date("2026-03-01T23:30:00-10:00"));
    await saveNewItem();

    expect(api.items.rows).toMatchObject([{ acquiredOn: "2026-03-01" }]);
  });

  it("asks before discarding what was typed", async () => {
    const { services } = await openNamedItemForm();

    await pressControl("Close");
    await pressAlertButton(services, "Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Beach find");
  });
});

describe("an existing item", () => {
  async function openExistingItemForm() {
    const api = new FakeApi();
    const photos = [api.photos.add(), api.photos.add()] as const;
    const item = api.items.add({ customName: "Lake pebble", photos: [...photos] });
    const app = await renderApp({ api, path: `items/${item.id}` });
    await pressControl("Edit");
    return { ...app, item, photos };
  }

  it("shows its change in Detail", async () => {
    await openExistingItemForm();

    await fillField("Name", "Loch pebble");
    await pressControl("Save");

    expect(await screen.findByRole("heading", { name: "Loch pebble" })).toBeOnTheScreen();
  });

  it("stays on Detail when the user confirms leaving after the save has succeeded", async () => {
    const { api, services } = await openExistingItemForm();
    services.fetch = (request) => waitOneSecond().then(() => api.fetch(request));
    await fillField("Name", "Loch pebble");
    await pressControl("Save");
    await pressControl("Close");
    await screen.findByText("Saved");

    await pressAlertButton(services, "Leave");

    expect(await screen.findByRole("heading", { name: "Loch pebble" })).toBeOnTheScreen();
  });

  it("keeps what another device has changed in other fields", async () => {
    const { api, item } = await openExistingItemForm();
    const theirFields = { notes: "From the tablet", photoIds: [api.photos.add().id] };
    api.items.update(item.id, theirFields);

    await fillField("Name", "Loch pebble");
    await pressControl("Save");
    await screen.findByText("Saved");

    expect(item).toMatchObject({ ...theirFields, customName: "Loch pebble" });
  });

  it("takes another photo as its cover", async () => {
    const { api, photos } = await openExistingItemForm();

    await pressControl("Use photo 2 as the cover");
    await pressControl("Save");
    await screen.findByText("Saved");

    expect(api.items.rows).toMatchObject([{ photoIds: [photos[1].id, photos[0].id] }]);
  });

  it("leaves the grid when the server has already deleted it", async () => {
    const { api, services } = await openExistingItemForm();
    api.items.rows = [];

    await pressControl("Delete stone");
    await pressAlertButton(services, "Delete");

    expect(await screen.findByText("No crystals yet. Identify or add one.")).toBeOnTheScreen();
  });

  it("leaves the grid after a confirmed deletion, even with unsaved changes", async () => {
    const { services } = await openExistingItemForm();
    await fillField("Name", "Loch pebble");

    await pressControl("Delete stone");
    await pressAlertButton(services, "Delete");

    expect(await screen.findByText("No crystals yet. Identify or add one.")).toBeOnTheScreen();
  });
});
