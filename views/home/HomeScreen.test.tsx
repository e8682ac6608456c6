import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

let api: FakeApi;

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 9));
  api = new FakeApi();
  api.articles.add({ title: "How geodes form", body: "It starts as a bubble in lava." });
  api.articles.add({ kind: "tip", title: "Keep selenite dry", body: "It **dissolves** in water." });
  api.horoscopes.add({ sign: "capricorn", text: "Finish one thing. Then rest." });
  api.horoscopes.add({ sign: "leo", text: "Share the stage. It is big enough." });
});

it.each([
  ["the tip of the day", "Keep selenite dry. It dissolves in water."],
  ["the latest articles", "How geodes form. News · 2 min"],
  ["the horoscope of today's sign", "Capricorn. Finish one thing."],
])("shows a guest %s", async (_section, expectedName) => {
  await renderApp({ api, isSignedIn: false });

  expect(await screen.findByRole("button", { name: expectedName })).toBeOnTheScreen();
});

it("leaves the tips out of the latest articles", async () => {
  await renderApp({ api });

  expect(await screen.findAllByText("Keep selenite dry")).toHaveLength(1);
});

it("shows the horoscope of the sign that the user chooses", async () => {
  await renderApp({ api });
  await pressControl("Choose your sign");

  await pressControl(/^Leo/, "option");

  expect(await screen.findByText("Share the stage.")).toBeOnTheScreen();
});

describe("pull to refresh", () => {
  const pullToRefresh = () =>
    act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  beforeEach(async () => {
    await renderApp({ api });
    await screen.findByText("How geodes form");
  });

  it("updates the articles", async () => {
    api.articles.add({ title: "Why stones glow" });

    await pullToRefresh();

    expect(await screen.findByText("Why stones glow")).toBeOnTheScreen();
  });

  it("updates the credit badge", async () => {
    api.user.creditsRemaining = 2;

    await pullToRefresh();

    expect(await screen.findByText("2 identifications left")).toBeOnTheScreen();
  });
});

it("keeps the other sections when one fails", async () => {
  api.refuseRoute("GET /horoscopes/latest");

  await renderApp({ api });
  await screen.findByText("This didn't load");

  expect(screen.getByText("How geodes form")).toBeOnTheScreen();
});

it("loads a failed section on Retry", async () => {
  api.refuseRoute("GET /articles");
  await renderApp({ api });
  await screen.findByText("This didn't load");
  api.restoreRoute("GET /articles");

  await pressControl("Retry");

  expect(await screen.findByText("How geodes form")).toBeOnTheScreen();
});

it("says that it is offline on a first launch without a connection", async () => {
  api.isReachable = false;

  await renderApp({ api, isSignedIn: false });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it("opens a latest article after a cold start offline", async () => {
  await renderApp({ api });
  await screen.findByText("How geodes form");
  screen.unmount();
  api.isReachable = false;
  await renderApp({ api });

  await pressControl(/^How geodes form/);

  expect(await screen.findByText("It starts as a bubble in lava.")).toBeOnTheScreen();
});

it("says when nothing has been published", async () => {
  await renderApp();

  expect(await screen.findByText("Nothing to read yet")).toBeOnTheScreen();
});
