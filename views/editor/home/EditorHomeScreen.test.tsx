import { screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { buildClaim } from "@/dev/api/vendors";
import { pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";
import { renderEditor } from "@/dev/testing/renderEditor";

it.each([
  ["a collector", true],
  ["a guest", false],
])("sends %s from the editor link to Home", async (_userName, isSignedIn) => {
  await renderApp({ path: "editor", isSignedIn });

  expect(await screen.findByRole("button", { name: "Identify a stone" })).toBeOnTheScreen();
});

it("counts the posts to review and opens their queue", async () => {
  const api = new FakeApi();
  api.posts.add({ status: "hidden" });

  await renderEditor(api, /^1 post to review/);

  expect(await screen.findByRole("heading", { name: "Moderation" })).toBeOnTheScreen();
});

it("leads to next month's missing horoscopes", async () => {
  jest.setSystemTime(new Date("2027-01-09T12:00:00Z"));
  const api = new FakeApi();
  api.horoscopes.add({ month: "2027-02" });

  await renderEditor(api, /^11 horoscopes missing for February/);

  expect(await screen.findByText("Readers see them from 1 February 2027.")).toBeOnTheScreen();
});

it("leads to the vendors whose claims are due for review", async () => {
  const api = new FakeApi();
  api.vendors.add({ name: "Quartz Mine", claims: [buildClaim({ isReviewDue: true })] });
  api.vendors.add({ name: "Agate Shop" });

  await renderEditor(api, "Badges not reviewed for a year. Quartz Mine");

  expect(await screen.findByRole("button", { name: /^Quartz Mine/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Agate Shop/ })).toBeNull();
});

it("shows how often the first candidate was chosen", async () => {
  const api = new FakeApi();
  api.statistics.firstCandidateRate = 2 / 3;

  await renderEditor(api);

  expect(await screen.findByText("67%")).toBeOnTheScreen();
});

it("leads from a corrected crystal to its reference photos", async () => {
  const api = new FakeApi();
  const crystalId = api.crystals.add({ name: "Jade" }).id;
  api.statistics.mostCorrectedCrystals = [{ crystalId, choiceCount: 5, correctionCount: 3 }];

  await renderEditor(api, /^Jade.*Corrected in 3 of 5 results/);

  expect(await screen.findByRole("heading", { name: "Reference photos" })).toBeOnTheScreen();
});

it("offers Retry when part of the overview fails", async () => {
  const api = new FakeApi();
  api.refuseRoute("GET /queued-posts/count");
  await renderEditor(api);
  await screen.findByText("This didn't load");
  api.restoreRoute("GET /queued-posts/count");

  await pressControl("Retry");

  expect(await screen.findByText("No posts to review")).toBeOnTheScreen();
});
