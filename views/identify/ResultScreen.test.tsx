import { screen, waitFor } from "@testing-library/react-native";

import type { Identification } from "@/api/generated";
import { FakeApi } from "@/dev/api/FakeApi";
import { pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

function createGuide() {
  const api = new FakeApi();
  const fluorite = api.crystals.add({
    name: "Fluorite",
    description: "It grows in cubes.",
    toxicityRating: "caution",
    toxicityNote: "Avoid its dust.",
  });
  const amethyst = api.crystals.add({
    careTips: "Keep it out of direct sun.",
    imitations: ["Purple glass"],
    similarCrystals: [{ crystalId: fluorite.id, distinction: "Steel scratches fluorite." }],
  });
  const candidates = [
    { crystalId: amethyst.id, name: "Amethyst", confidence: 0.55 },
    { crystalId: fluorite.id, name: "Fluorite", confidence: 0.23 },
    { crystalId: null, name: "Violane", confidence: 0.2 },
  ];
  return { api, amethyst, fluorite, candidates };
}

async function openResult(fields?: Partial<Identification>) {
  const { api, candidates, fluorite } = createGuide();
  const identification = api.identifications.add({
    candidates,
    photoId: api.photos.add().id,
    ...fields,
  });
  await renderApp({ api, path: `identifications/${identification.id}` });
  return { api, identification, fluorite };
}

async function saveNewItem(api: FakeApi) {
  await pressControl("Save");
  await waitFor(() => expect(api.items.rows).toHaveLength(1));
  return api.getRequests("POST /items")[0].body;
}

it.each([
  ["a headline", "Amethyst is a possible match"],
  ["each confidence", "23%"],
  ["a tip", "Keep it out of direct sun."],
  ["how to tell a look-alike apart", "Steel scratches fluorite."],
  ["common imitations", "Purple glass"],
  ["the hazard of a lower candidate", "Fluorite needs careful handling. Avoid its dust."],
  ["that a match is no proof", /A photo can't prove that a stone is genuine/],
])("shows %s", async (_description, expectedText) => {
  await openResult();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("opens a candidate's guide entry", async () => {
  await openResult();

  await pressControl("Fluorite in the guide", "link");

  expect(await screen.findByText("It grows in cubes.")).toBeOnTheScreen();
});

it("shows an unmatched name without a guide link", async () => {
  await openResult();

  await screen.findByText("Violane");

  expect(screen.queryByRole("link", { name: "Violane in the guide" })).toBeNull();
});

it("adds the selected candidate to the collection", async () => {
  const { api, identification, fluorite } = await openResult();

  await pressControl("Fluorite, 23%", "radio");
  await pressControl("Add to collection");

  expect(await saveNewItem(api)).toMatchObject({
    crystalId: fluorite.id,
    identificationId: identification.id,
  });
});

it("adds an unmatched candidate as free text", async () => {
  const { api } = await openResult();

  await pressControl("Violane, 20%", "radio");
  await pressControl("Add to collection");

  expect(await saveNewItem(api)).toMatchObject({ crystalId: null, customCrystalName: "Violane" });
});

it("saves the stone as unidentified when none of the candidates fit", async () => {
  const { api, identification } = await openResult();

  await pressControl("None of these");

  expect(await saveNewItem(api)).toMatchObject({
    crystalId: null,
    identificationId: identification.id,
  });
});

it.each(["We couldn't recognise this stone", /daylight/, "Add another angle"])(
  "shows %p without candidates",
  async (expectedText) => {
    await openResult({ candidates: [] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it("polls a linked result until it has finished", async () => {
  const { identification } = await openResult({ status: "pending" });

  identification.status = "failed";

  expect(await screen.findByText("Identification failed, try again")).toBeOnTheScreen();
});

it("updates the result with another angle, even at 0 credits", async () => {
  const { api, candidates } = createGuide();
  Object.assign(api.user, { creditsRemaining: 0 });
  const identification = api.identifications.add();
  await renderApp({ api, path: `identifications/${identification.id}` });

  await pressControl("Add another angle");
  await pressControl("Take a photo");
  await waitFor(() => expect(identification.angles).toHaveLength(1));
  identification.angles[0].status = "done";
  identification.candidates = candidates;

  expect(await screen.findByText("Amethyst is a possible match")).toBeOnTheScreen();
});

it("offers no angle once the server allows none", async () => {
  await openResult({ remainingAngleCount: 0 });

  await screen.findByText("Amethyst is a possible match");

  expect(screen.queryByText("Add another angle")).toBeNull();
});

it("reopens a result from the history", async () => {
  const { api, candidates } = createGuide();
  api.identifications.add({ candidates });
  await renderApp({ api, path: "identify" });

  await pressControl("History");
  await pressControl(/Amethyst/);

  expect(await screen.findByText("Amethyst is a possible match")).toBeOnTheScreen();
});

it("names an unidentified item from its saved photo", async () => {
  const { api, candidates, amethyst } = createGuide();
  const photo = api.photos.add();
  const item = api.items.add({
    crystalId: null,
    customName: "",
    photoIds: [photo.id],
    photos: [photo],
  });
  await renderApp({ api, path: `items/${item.id}` });

  await pressControl("Identify");
  await pressControl(/Use its saved photo/);
  await waitFor(() => expect(api.identifications.rows).toMatchObject([{ photoId: photo.id }]));
  const { id } = Object.assign(api.identifications.rows[0], { status: "done", candidates });
  await pressControl("Use this name");
  await pressControl("Save");

  await waitFor(() => expect(item).toMatchObject({ crystalId: amethyst.id, identificationId: id }));
});
