import { fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { openBrowserAsync } from "expo-web-browser";

import { FakeApi } from "@/dev/api/FakeApi";
import { buildCrystalPhoto } from "@/dev/api/crystals";
import { pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

const SOURCE = { title: "Mining report", url: "https://example.com/report" };

function openEntry(fields = {}, { api = new FakeApi(), isSignedIn = false } = {}) {
  return renderApp({ api, isSignedIn, path: `crystals/${api.crystals.add(fields).id}` });
}

it.each([
  [{ aliases: ["Bishop's stone"] }, "Also called Bishop's stone"],
  [{ colours: ["purple", "white"] }, "Purple, white"],
  [{ hardnessMin: 6.5, hardnessMax: 7 }, "6.5–7 on the Mohs scale"],
  [{ composition: "SiO₂" }, "SiO₂"],
  [{ properties: "Said to calm." }, "Said to calm."],
  [{ careTips: "Dust it gently." }, "Dust it gently."],
  [{ origins: ["Brazil", "Uruguay"] }, "Brazil, Uruguay"],
  [{ ethicalNotes: "Pits collapse.", ethicalSources: [SOURCE] }, "Pits collapse."],
  [{ identifiable: true }, "Identifiable by photo"],
  [{ isManMade: true }, "Man-made"],
  [{ toxicityRating: "toxic", toxicityNote: "It contains lead." }, "It contains lead."],
  [{ toxicityRating: "unknown" }, "Toxicity unknown"],
  [{ treatments: ["Heated"] }, "Heated"],
  [{ imitations: ["Glass, with bubbles"] }, "Glass, with bubbles"],
])("shows %j", async (fields, expectedText) => {
  await openEntry(fields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("describes properties as tradition", async () => {
  await openEntry();

  expect(await screen.findByText(/tradition and belief, not science/)).toBeOnTheScreen();
});

it("gives general buying advice when no concern is documented", async () => {
  await openEntry({ ethicalNotes: "" });

  expect(await screen.findByText("Ask the seller")).toBeOnTheScreen();
});

it("opens a citation in the in-app browser", async () => {
  await openEntry({ ethicalNotes: "Pits collapse.", ethicalSources: [SOURCE] });

  await pressControl(SOURCE.title, "link");

  expect(openBrowserAsync).toHaveBeenCalledWith(SOURCE.url);
});

it("draws the artwork when neither the photo nor its thumbnail loads", async () => {
  await openEntry({ photos: [buildCrystalPhoto()] });
  const page = within(await screen.findByRole("button", { name: /^Enlarge photo/ }));

  fireEvent(page.UNSAFE_getByType(Image), "error");
  fireEvent(page.UNSAFE_getByType(Image), "error");

  expect(page.getByTestId("crystal-artwork", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("goes back from a look-alike to the first entry", async () => {
  const api = new FakeApi();
  const fluorite = api.crystals.add({ name: "Fluorite", summary: "Calcium fluoride" });
  const similarCrystals = [{ crystalId: fluorite.id, distinction: "A knife scratches it." }];
  await openEntry({ summary: "Purple quartz", similarCrystals }, { api });
  await pressControl(/A knife scratches it/);
  await screen.findByText("Calcium fluoride");

  await pressControl("Back");

  expect(await screen.findByText("Purple quartz")).toBeOnTheScreen();
});

it("asks a guest to sign in before adding to the collection", async () => {
  await openEntry();

  await pressControl("Add to collection");

  expect(await screen.findByText("Welcome to Druzy")).toBeOnTheScreen();
});

it("starts a new item with the crystal chosen", async () => {
  await openEntry({ name: "Amethyst" }, { isSignedIn: true });

  await pressControl("Add to collection");

  expect(await screen.findByRole("button", { name: "Crystal: Amethyst" })).toBeOnTheScreen();
});

it("says when the crystal is not in the guide", async () => {
  await renderApp({ path: "crystals/missing" });

  expect(await screen.findByText("This crystal isn't in the guide")).toBeOnTheScreen();
});

it("does not call a crystal missing when the guide could not be loaded", async () => {
  const api = new FakeApi();
  api.isReachable = false;

  await openEntry({}, { api });

  expect(await screen.findByRole("heading", { name: "You're offline" })).toBeOnTheScreen();
});
