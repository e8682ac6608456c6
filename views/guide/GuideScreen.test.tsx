import { screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

const SEARCH_LABEL = "Name, or what the shop called it";

function createGuideApi() {
  const api = new FakeApi();
  api.crystals.add({ name: "Amethyst" });
  api.crystals.add({
    name: "Pyrite",
    aliases: ["Fool's gold"],
    colours: ["gold"],
    composition: "FeS₂",
    identifiable: false,
  });
  return api;
}

function openGuide(api = createGuideApi()) {
  return renderApp({ api, isSignedIn: false, path: "guide" });
}

async function findListedNames() {
  const titles = await screen.findAllByText(/^(Amethyst|Pyrite)$/);
  return titles.map((title) => title.props.children);
}

it("lists every crystal for a guest", async () => {
  await openGuide();

  expect(await findListedNames()).toEqual(["Amethyst", "Pyrite"]);
});

it("loads the guide on Retry", async () => {
  const api = createGuideApi();
  api.refuseRoute("GET /crystals");
  await openGuide(api);
  await screen.findByText("This didn't load");
  api.restoreRoute("GET /crystals");

  await pressControl("Retry");

  expect(await findListedNames()).toEqual(["Amethyst", "Pyrite"]);
});

describe("search", () => {
  it("tolerates a typo", async () => {
    await openGuide();

    await fillField(SEARCH_LABEL, "amethist");

    expect(await findListedNames()).toEqual(["Amethyst"]);
  });

  it("shows the alias that matched", async () => {
    await openGuide();

    await fillField(SEARCH_LABEL, "fools gold");

    expect(await screen.findByText("Also called Fool's gold")).toBeOnTheScreen();
  });

  it("says when nothing matches", async () => {
    await openGuide();

    await fillField(SEARCH_LABEL, "teapot");

    expect(await screen.findByText("No crystal by that name")).toBeOnTheScreen();
  });
});

describe("filters", () => {
  it("count the crystals of each option", async () => {
    await openGuide();

    await pressControl("Colour");

    expect(await screen.findByRole("option", { name: "Gold" })).toHaveTextContent(/1 crystal$/);
  });

  it("narrow the list", async () => {
    await openGuide();

    await pressControl("Colour");
    await pressControl("Gold", "option");
    await pressControl("Show 1 crystal");

    expect(await findListedNames()).toEqual(["Pyrite"]);
  });

  it("say when they hide a search result", async () => {
    await openGuide();
    await pressControl("Identifiable by photo", "checkbox");

    await fillField(SEARCH_LABEL, "pyrite");

    expect(await screen.findByText("Your filters are hiding 1 crystal.")).toBeOnTheScreen();
  });

  it("can be cleared", async () => {
    await openGuide();
    await pressControl("Identifiable by photo", "checkbox");

    await pressControl("Clear filters", "link");

    expect(await findListedNames()).toEqual(["Amethyst", "Pyrite"]);
  });
});

describe("after a cold start offline", () => {
  /** The first launch opens only the sign-in screen, never the guide. */
  async function openGuideOffline() {
    const api = createGuideApi();
    await renderApp({ api, isSignedIn: false, path: "auth/signin" });
    await screen.findByText("Welcome to Druzy");
    screen.unmount();
    api.isReachable = false;
    await openGuide(api);
  }

  it("lists every crystal", async () => {
    await openGuideOffline();

    expect(await screen.findByText("Offline · 2 crystals")).toBeOnTheScreen();
  });

  it("opens an entry", async () => {
    await openGuideOffline();

    await pressControl(/^Pyrite/);

    expect(await screen.findByText("FeS₂")).toBeOnTheScreen();
  });
});
