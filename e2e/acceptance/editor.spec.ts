import { expect } from "@playwright/test";

import { findCrystal } from "../support/api";
import {
  test as appTest,
  fillField,
  findControl,
  findText,
  openApp,
  pressControl,
} from "../support/app";
import {
  fillFields,
  openEditor,
  pickCrystal,
  pickGalleryPhotos,
  saveForm,
} from "../support/editor";

import { createListing, getListing, updateListing } from "@/api/generated";

/** `guestPage` is a second phone, with its own storage. */
const test = appTest.extend({
  guestPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

async function selectMonth(page, monthName) {
  await pressControl(page, /^Month:/);
  await pressControl(page, monthName, "option");
}

// The lock keeps this test apart from those that expect an unchanged guide.
test(
  "a guide entry reaches a guest's cached guide",
  { lock: "guide" },
  async ({ page, guestPage }) => {
    await openApp(guestPage, "/guide");
    await findText(guestPage, "Acanthite").waitFor();

    await openEditor(page);
    await pressControl(page, "Guide entries");
    await pressControl(page, "New entry");
    await fillFields(page, { Name: "Testite", Summary: "An invented stone", Description: "Rare." });
    await pressControl(page, "Green", "checkbox");
    await pressControl(page, "Photos");
    await pressControl(page, "Add a photo");
    await pickGalleryPhotos(page, ["malachite"]);
    await fillFields(page, { Photographer: "Juno", Licence: "CC0" });
    await pressControl(page, "Mineral facts");
    await fillFields(page, {
      Composition: "SiO₂",
      "Lowest hardness": "6,5",
      "Highest hardness": "7",
      "Lowest gravity": "2.6",
      "Highest gravity": "2.7",
    });
    await pressControl(page, "Waxy", "checkbox");
    await pressControl(page, "Opaque", "checkbox");
    await pressControl(page, "Trigonal", "radio");
    await pressControl(page, "Not magnetic", "radio");
    await pressControl(page, "Care and safety");
    await pressControl(page, "Tradition");
    await fillFields(page, { "Care tips": "Dust it.", "What tradition says": "Nothing yet." });
    await saveForm(page);

    await fillField(page, "Search by any name", "testite");
    await pressControl(page, /^Testite/);
    await pressControl(page, "Name and description");
    await fillField(page, "Name", "Verified jasper");
    await saveForm(page);

    await openApp(guestPage, "/guide");
    await guestPage.getByRole("searchbox").fill("testite");
    await pressControl(guestPage, "Verified jasper. Also called Testite");
    await expect(findText(guestPage, "6.5–7")).toBeVisible();
    await pressControl(guestPage, /^Enlarge photo/);
    await expect(findText(guestPage, /Juno/)).toBeVisible();
  },
);

test("a guest reads an article that an editor wrote and revised", async ({ page, guestPage }) => {
  await openEditor(page);
  await pressControl(page, "Articles");
  await pressControl(page, "New article");
  await fillFields(page, { Title: "Notes from the show", Text: "A first draft." });
  await pressControl(page, "Add a photo");
  await pickGalleryPhotos(page, ["fluorite"]);
  await findControl(page, "Remove photo 1").waitFor();
  await saveForm(page);

  await pressControl(page, /^Notes from the show/);
  await fillField(page, "Text", "## What we found");
  await saveForm(page);

  await openApp(guestPage);
  await pressControl(guestPage, /^Notes from the show/);
  await expect(findControl(guestPage, "What we found", "heading")).toBeVisible();
  await expect(findControl(guestPage, /^Enlarge photo/)).toBeVisible();
});

test("a guest reads a horoscope that an editor wrote and revised", async ({ page, guestPage }) => {
  await openEditor(page);
  await pressControl(page, "Horoscopes");
  // The month before the starter horoscopes begin.
  await selectMonth(page, "October 2026");
  await pressControl(page, "Leo. Not written yet");
  await fillField(page, "Horoscope", "A first draft.");
  await saveForm(page);

  await pressControl(page, "Leo. A first draft.");
  await fillField(page, "Horoscope", "Dust the top shelf.");
  await saveForm(page);

  await openApp(guestPage, "/explore?section=horoscopes");
  await selectMonth(guestPage, "October 2026");
  await expect(findText(guestPage, "Dust the top shelf.")).toBeVisible();
});

test("a guest finds a listing that an editor added and revised", async ({ page, guestPage }) => {
  await openEditor(page);
  await pressControl(page, "Directory listings");
  await pressControl(page, "New listing");
  await fillFields(page, { Name: "Harbour Stones", Coordinates: "42.88° S, 147.33° E" });
  await saveForm(page);

  await pressControl(page, /^Harbour Stones/);
  await fillField(page, "Opening hours", "Saturdays only");
  await saveForm(page);

  await openApp(guestPage, "/explore");
  await fillField(guestPage, "Search for a city", "hobart, australia");
  await pressControl(guestPage, /^Hobart,.*Australia/);
  await pressControl(guestPage, /^Harbour Stones/);
  await expect(findText(guestPage, "Saturdays only")).toBeVisible();
});

test("a guest finds a vendor that an editor added and gave a badge", async ({
  page,
  guestPage,
}) => {
  await openEditor(page);
  await pressControl(page, "Vendors");
  await pressControl(page, "New vendor");
  await fillFields(page, {
    Name: "Ridge Diggers",
    Description: "A family mine.",
    Website: "https://example.com",
  });
  await pressControl(page, "Link crystals");
  await pickCrystal(page, "Zoisite");
  await pressControl(page, "Close");
  await saveForm(page);

  await fillField(page, "Search vendors", "ridge diggers");
  await pressControl(page, /^Ridge Diggers/);
  await pressControl(page, "Transparency");
  await fillFields(page, {
    Evidence: "Names every pit.",
    "Source link": "https://example.com/pits",
  });
  await saveForm(page);

  await openApp(guestPage, `/crystals/${(await findCrystal("zoisite")).id}`);
  await pressControl(guestPage, /^Ridge Diggers/);
  await expect(findText(guestPage, "Names every pit.")).toBeVisible();
});

test("the second of two editors keeps their text and can save it", async ({ page }) => {
  const { token: auth } = await openEditor(page);
  const body = { name: "Polar Stones", type: "shop", lat: -77.85, lng: 166.67 };
  const { id, updatedAt } = (await createListing({ auth, body })).data;
  await pressControl(page, "Directory listings");
  await pressControl(page, /^Polar Stones/);
  await fillField(page, "Description", "Mine");
  await updateListing({ auth, path: { id }, body: { description: "Theirs", updatedAt } });

  await pressControl(page, "Save");
  await findText(page, "Another editor changed “Description”").waitFor();
  await pressControl(page, "Save mine");
  await pressControl(page, "Replace");

  await findText(page, /^Saved$/).waitFor();
  expect((await getListing({ path: { id } })).data.description).toBe("Mine");
});
