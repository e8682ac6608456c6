import { screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";
import { setUserSign } from "@/stores/userSign";

let api: FakeApi;

beforeEach(() => {
  api = new FakeApi();
  const jade = api.crystals.add({ name: "Jade", careTips: "Wipe jade with a damp cloth." });
  api.horoscopes.add({ month: "2027-01", sign: "leo" });
  api.horoscopes.add({ month: "2027-01", sign: "taurus", crystalId: jade.id });
  api.horoscopes.add({ month: "2026-11", sign: "leo", text: "Take the long way home." });
});

function openHoroscopes() {
  return renderApp({ api, isSignedIn: false, path: "explore?section=horoscopes" });
}

async function findSignNames() {
  const headings = await screen.findAllByRole("heading", { name: /^(Leo|Taurus)$/ });
  return headings.map((heading) => heading.props.children);
}

it("lists the latest month's signs in the zodiac's order", async () => {
  await openHoroscopes();

  expect(await findSignNames()).toEqual(["Taurus", "Leo"]);
});

it("keeps the chosen sign first after a restart", async () => {
  await openHoroscopes();
  await pressControl(/^Choose your sign/);
  await pressControl(/^Leo/, "option");
  screen.unmount();

  await openHoroscopes();

  expect(await findSignNames()).toEqual(["Leo", "Taurus"]);
});

it("says when the user's sign has no horoscope", async () => {
  setUserSign("virgo");

  await openHoroscopes();

  expect(await screen.findByText("There's no Virgo horoscope for this month.")).toBeOnTheScreen();
});

it("pages back to the previous month that has horoscopes", async () => {
  await openHoroscopes();

  await pressControl("Previous month");

  expect(await screen.findByText("Take the long way home.")).toBeOnTheScreen();
});

it("cannot page past the latest month", async () => {
  await openHoroscopes();
  await pressControl("Previous month");

  await pressControl("Next month");

  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
});

it("jumps to a month chosen from the sheet", async () => {
  await openHoroscopes();
  await pressControl("Month: January 2027");

  await pressControl("November 2026", "option");

  expect(await screen.findByText("Take the long way home.")).toBeOnTheScreen();
});

it("opens the guide entry of a sign's stone", async () => {
  await openHoroscopes();

  await pressControl(/^Jade.*Stone for January$/);

  expect(await screen.findByText("Wipe jade with a damp cloth.")).toBeOnTheScreen();
});

it("says when there are no horoscopes", async () => {
  api.horoscopes.rows = [];

  await openHoroscopes();

  expect(await screen.findByText("No horoscopes yet")).toBeOnTheScreen();
});
