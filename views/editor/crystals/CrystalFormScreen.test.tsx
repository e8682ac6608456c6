import { screen } from "@testing-library/react-native";

import type { Crystal } from "@/api/generated";
import { FakeApi } from "@/dev/api/FakeApi";
import { buildCrystalPhoto } from "@/dev/api/crystals";
import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderEditor } from "@/dev/testing/renderEditor";

async function openEntry(fields?: Partial<Crystal>) {
  const api = new FakeApi();
  const crystal = api.crystals.add({ name: "Amethyst", ...fields });
  const services = await renderEditor(api, "Guide entries", /^Amethyst/);
  return { api, crystal, services };
}

async function saveEntry() {
  await pressControl("Save");
  await screen.findByText("Saved");
}

it("shows a saved change without downloading the guide again", async () => {
  const { api } = await openEntry();
  api.refuseRoute("GET /crystals");

  await pressControl("Name and description");
  await fillField("Name", "Violet quartz");
  await saveEntry();

  expect(await screen.findByRole("button", { name: /^Violet quartz/ })).toBeOnTheScreen();
});

it("opens the collapsed groups that have an empty required field", async () => {
  await renderEditor(new FakeApi(), "Guide entries", "New entry");

  await pressControl("Save");

  expect(await screen.findByLabelText("Composition")).toBeOnTheScreen();
});

it("leaves a group without errors collapsed", async () => {
  await renderEditor(new FakeApi(), "Guide entries", "New entry");

  await pressControl("Save");
  await screen.findByLabelText("Composition");

  expect(screen.getByRole("button", { name: "Ethical sourcing" })).toBeCollapsed();
});

it.each(["toxicityNote", "aliases", "ethicalSources", "photos"])(
  "opens the collapsed group with a server error at %s",
  async (fieldName) => {
    const { api } = await openEntry();
    api.refuseRoute("PATCH /crystals/{id}", {
      status: 400,
      fields: { [fieldName]: ["Not allowed."] },
    });
    await pressControl("Tradition");
    await pressControl("Calm", "checkbox");

    await pressControl("Save");

    expect(await screen.findByText("Not allowed.")).toBeOnTheScreen();
  },
);

it("edits a list of names", async () => {
  const { crystal } = await openEntry({ aliases: ["Wrong name", "Bishop's stone"] });
  await pressControl("Name and description");

  await pressControl("Remove Wrong name");
  await pressControl("Add a name");
  await fillField("Other names 2", " Purple quartz ");
  await saveEntry();

  expect(crystal.aliases).toEqual(["Bishop's stone", "Purple quartz"]);
});

it("uploads a photo with its credit", async () => {
  const { api, crystal } = await openEntry();
  await pressControl("Photos");

  await pressControl("Add a photo");
  await pressControl("Choose from gallery");
  await fillField("Photographer", "Juno");
  await fillField("Licence", "CC0");
  await saveEntry();

  expect(crystal.photos).toMatchObject([{ id: api.photos.rows[0]?.id, author: "Juno" }]);
});

it("moves a credit with its photo", async () => {
  const photos = [buildCrystalPhoto({ author: "Juno" }), buildCrystalPhoto({ author: "Mara" })];
  const { crystal } = await openEntry({ photos });
  await pressControl("Photos");

  await pressControl("Use as the cover");
  await saveEntry();

  expect(crystal.photos).toMatchObject([{ id: photos[1]?.id, author: "Mara" }, { author: "Juno" }]);
});

it("says why an entry in use cannot be deleted", async () => {
  const { api, services } = await openEntry();
  const message = "This crystal is in someone's collection, so it can't be deleted.";
  api.refuseRoute("DELETE /crystals/{id}", { status: 409, code: "crystal_in_use", message });

  await pressControl("Delete entry");
  await pressAlertButton(services, "Delete");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("says to remove the photos of an entry that another editor has deleted", async () => {
  const { api, crystal } = await openEntry({ photos: [buildCrystalPhoto()] });
  await pressControl("Tradition");
  await pressControl("Calm", "checkbox");
  api.crystals.delete(crystal.id);

  await pressControl("Save");

  expect(await screen.findByText(/Remove any old photo here, then save again/)).toBeOnTheScreen();
});
