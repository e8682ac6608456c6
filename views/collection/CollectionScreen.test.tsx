import { act, fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { FakeApi } from "@/dev/api/FakeApi";
import { PLAN_FIELDS } from "@/dev/api/billing";
import { buildItem } from "@/dev/api/collection";
import { fillField, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";
import { buildPhotoSource } from "@/utils/photoSource";

function createApiWithItems(itemCount: number) {
  const api = new FakeApi();
  api.items.rows = Array.from({ length: itemCount }, (_item, index) =>
    buildItem({ catalogueNumber: index + 1, customName: `Stone ${index + 1}` }),
  );
  return api;
}

function getTileNames() {
  return screen.queryAllByTestId("item-tile").map((tile) => tile.props.accessibilityLabel);
}

async function openCollection(api: FakeApi) {
  await renderApp({ api, path: "collection" });
  await screen.findAllByTestId("item-tile");
}

it("asks a guest to sign in", async () => {
  await renderApp({ isSignedIn: false, path: "collection" });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it("shows the empty state without items", async () => {
  await renderApp({ path: "collection" });

  expect(await screen.findByText("No crystals yet. Identify or add one.")).toBeOnTheScreen();
});

it("loads on Retry after a failure", async () => {
  const api = createApiWithItems(1);
  api.refuseRoute("GET /items");
  await renderApp({ api, path: "collection" });
  await screen.findByText("This didn't load");
  api.restoreRoute("GET /items");

  await pressControl("Retry");

  expect(await screen.findByText("Stone 1")).toBeOnTheScreen();
});

it("reports a failed pull to refresh", async () => {
  const api = createApiWithItems(1);
  await openCollection(api);
  api.refuseRoute("GET /items", { status: 503, message: "Try again soon." });

  await act(async () => fireEvent(screen.getByTestId("item-tile"), "refresh"));

  expect(await screen.findByText("Try again soon.")).toBeOnTheScreen();
});

it("downloads every page", async () => {
  const api = createApiWithItems(1);
  const results = [buildItem({ catalogueNumber: 2, customName: "Stone 2" })];
  jest.spyOn(api.items, "getPage").mockReturnValueOnce({ next: "second-page", results });

  await openCollection(api);

  expect(api.getRequests("GET /items")[1]?.query.cursor).toBe("second-page");
  expect(getTileNames()).toEqual(["Stone 2", "Stone 1"]);
});

it("counts the items against the free limit", async () => {
  await openCollection(createApiWithItems(18));

  expect(await screen.findByText("18/25")).toBeOnTheScreen();
});

it("narrows the grid by search text", async () => {
  await openCollection(createApiWithItems(3));

  await fillField("Search stones", "stone 2");

  expect(getTileNames()).toEqual(["Stone 2"]);
});

it("shows every item again after a search with no match", async () => {
  await openCollection(createApiWithItems(2));
  await fillField("Search stones", "kryptonite");

  await pressControl("Show all stones");

  expect(getTileNames()).toHaveLength(2);
});

it("narrows the grid by category", async () => {
  const api = createApiWithItems(2);
  api.items.add({ customName: "Citrine", categoryId: api.categories.add({ name: "Quartz" }).id });
  await openCollection(api);

  await pressControl("Quartz", "checkbox");

  expect(getTileNames()).toEqual(["Citrine"]);
});

it("acceptance check 4: at 25 items, + opens the Paywall and creates nothing", async () => {
  const api = createApiWithItems(25);
  await openCollection(api);

  await pressControl("Add a stone");

  expect(await screen.findByText("Room for every stone")).toBeOnTheScreen();
  expect(api.getRequests("POST /items")).toEqual([]);
});

it("lets a subscriber add beyond 25 items", async () => {
  const api = createApiWithItems(25);
  Object.assign(api.user, PLAN_FIELDS.active);
  await openCollection(api);

  await pressControl("Add a stone");

  expect(await screen.findByRole("button", { name: "Save" })).toBeOnTheScreen();
});

it("explains a collection that is over the limit after a downgrade", async () => {
  await openCollection(createApiWithItems(26));

  expect(await screen.findByText(/still yours to see and edit/)).toBeOnTheScreen();
});

it("prefetches thumbnails before the tab is opened", async () => {
  const loadImage = jest.spyOn(Image, "loadAsync");
  const api = new FakeApi();
  const photo = api.photos.add();
  api.items.add({ photos: [photo] });

  await renderApp({ api });
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(loadImage).toHaveBeenCalledWith(buildPhotoSource(photo, "thumbnail"));
});

describe("after a cold start in flight mode", () => {
  beforeEach(async () => {
    const api = createApiWithItems(2);
    await openCollection(api);
    screen.unmount();
    api.isReachable = false;
    await openCollection(api);
  });

  it("acceptance check 11: the items show under an offline banner", async () => {
    expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
    expect(getTileNames()).toEqual(["Stone 2", "Stone 1"]);
  });

  it("acceptance check 11: Edit is disabled", async () => {
    await pressControl("Stone 1");

    expect(await screen.findByRole("button", { name: "Edit", disabled: true })).toBeOnTheScreen();
  });

  it("adding is disabled", async () => {
    expect(
      await screen.findByRole("button", { name: "Add a stone", disabled: true }),
    ).toBeOnTheScreen();
  });
});
