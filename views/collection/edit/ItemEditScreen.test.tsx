import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import { saveImage } from "@/dev/testing/fakeImageManipulator";
import { renderApp } from "@/dev/testing/renderApp";

const MISSING_NAME_MESSAGE = "Add a photo, a crystal or a name.";

async function openNewItemForm(api = new FakeApi()) {
  const app = await renderApp({ api, path: "collection" });
  await pressControl("Add a stone");
  return app;
}

async function openNamedItemForm(api = new FakeApi()) {
  const app = await openNewItemForm(api);
  await fillField("Name", "Beach find");
  return app;
}

async function saveNewItem() {
  await pressControl("Save");
  await screen.findByText("Added to your collection");
}

async function enterCustomCrystal(name: string) {
  await pressControl(/^Crystal:/);
  await fillField("Search crystals", name);
  await pressControl(`Use “${name}”`);
}

async function enterNewCategory(name: string) {
  await pressControl(/^Category:/);
  await fillField("Find or create a category", name);
  await pressControl(`Create “${name}”`);
}

function waitOneSecond() {
  return new Promise((resolve) => setTimeout(resolve, 1000));
}

async function pickPhotos(photoCount: number) {
  const assets = Array(photoCount).fill({ uri: "file:///gallery/stone.heic" });
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  await pressControl("Add a photo");
  await pressControl("Choose from gallery");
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

describe("picked photos", () => {
  it("block Save while they are resized", async () => {
    await openNamedItemForm();
    saveImage.mockReturnValueOnce(new Promise(() => {}));

    await pickPhotos(1);
    await screen.findByText("Preparing photos…");

    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });

  it("are dropped when the user cancels their resizing", async () => {
    const { api } = await openNamedItemForm();
    const file = { uri: "file:///cache/stone.jpg" };
    saveImage.mockImplementationOnce(() => waitOneSecond().then(() => file));
    await pickPhotos(1);

    await pressControl("Cancel");
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await saveNewItem();

    expect(api.items.rows).toMatchObject([{ photoIds: [] }]);
  });

  it("are uploaded one at a time", async () => {
    const { services } = await openNewItemForm();
    await pickPhotos(2);
    services.fetch = jest.fn(() => new Promise(() => {}));

    await pressControl("Save");
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(services.fetch).toHaveBeenCalledTimes(1);
  });

  it("are not uploaded again when a save is retried", async () => {
    const { api } = await openNewItemForm();
    await pickPhotos(1);
    api.dropNextResponse("POST /items");
    await pressControl("Save");
    await screen.findByText("Your changes are still here.");

    await saveNewItem();

    expect(api.getRequests("POST /photos")).toHaveLength(1);
  });
});

describe("a failed save", () => {
  it("keeps the draft under the Paywall when the server enforces the limit", async () => {
    const { api } = await openNamedItemForm();
    api.refuseRoute("POST /items", { status: 402, code: "collection_limit_exceeded" });

    await pressControl("Save");
    await screen.findByText("Room for every stone");
    await pressControl("Close");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Beach find");
  });

  it("shows a refused category name at the Category field", async () => {
    const { api } = await openNamedItemForm();
    api.refuseRoute("POST /categories", { status: 400, fields: { name: ["Already in use."] } });
    await enterNewCategory("Quartz");

    await pressControl("Save");

    expect(await screen.findByText("Already in use.")).toBeOnTheScreen();
  });

  it("is reported to a user who closed the form during the request", async () => {
    const { services } = await openNamedItemForm();
    services.fetch = () => new Promise((_resolve, reject) => setTimeout(reject, 1000));
    await pressControl("Save");

    await pressControl("Close");
    await pressAlertButton(services, "Leave");

    expect(await screen.findByText("That didn't go through. You're offline")).toBeOnTheScreen();
  });

  it("keeps the draft of a user who chose to stay during the request", async () => {
    const { services } = await openNamedItemForm();
    services.fetch = () => new Promise((_resolve, reject) => setTimeout(reject, 1000));
    await pressControl("Save");

    await pressControl("Close");
    await pressAlertButton(services, "Stay");
    await screen.findByText("Your changes are still here.");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Beach find");
  });

  it("is not replayed when the connection returns", async () => {
    const { api } = await openNamedItemForm();
    api.isReachable = false;
    await act(async () => onlineManager.setOnline(false));
    await pressControl("Save");
    await screen.findByText("Your changes are still here.");

    api.isReachable = true;
    await act(async () => onlineManager.setOnline(true));
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(api.getRequests("POST /items")).toEqual([]);
  });

  it("keeps a photo that could not be uploaded", async () => {
    const { api } = await openNewItemForm();
    api.refuseRoute("POST /photos");
    await pressControl("Add a photo");
    await pressControl(/gallery/i);

    await pressControl("Save");
    await screen.findByText("Your changes are still here.");

    expect(screen.getByRole("button", { name: "Remove photo 1" })).toBeOnTheScreen();
  });

  it("yields one item, with the latest fields, when only its response was lost", async () => {
    const { api } = await openNamedItemForm();
    api.refuseRoute("POST /items");
    await pressControl("Save");
    await screen.findByText("Your changes are still here.");
    const storedItem = api.items.add(api.getRequests("POST /items")[0]?.body as object);
    jest.spyOn(api.items, "add").mockReturnValue(storedItem);
    api.restoreRoute("POST /items");

    await fillField("Name", "Beach flint");
    await saveNewItem();

    expect(api.items.rows).toMatchObject([{ customName: "Beach flint" }]);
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
