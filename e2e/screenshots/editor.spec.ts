import {
  disconnectApi,
  failRequests,
  fillField,
  findControl,
  findText,
  pressControl,
  test,
} from "../support/app";
import { fillFields, openEditor, pickGalleryPhotos } from "../support/editor";
import { captureScreen, captureScrolled, captureText } from "../support/screenshots";
import { API_URL } from "../support/urls";

import { createListing, deleteListing, listCrystals, updateListing } from "@/api/generated";
import { addMonths, getUtcMonth } from "@/views/editor/horoscopes/months";

async function captureGroup(page, title, name) {
  await pressControl(page, title);
  await captureScrolled(page, findControl(page, title), `editor/${name}`);
}

async function openEntry(page, name) {
  await openEditor(page);
  await pressControl(page, "Guide entries");
  await fillField(page, "Search by any name", name);
  await pressControl(page, new RegExp(`^${name}\\.`));
}

/** Hides two of next month's horoscopes from this page only, so that other tests still have them. */
async function hideHoroscopes(page) {
  const month = addMonths(getUtcMonth(new Date()), 1);
  const missingSigns = ["leo", "pisces"];
  await page.route(`${API_URL}/horoscopes/months*`, (route) =>
    route.fulfill({ json: [{ month, missingSigns }] }),
  );
  await page.route(new RegExp(`month=${month}`), async (route) => {
    const { results } = await (await route.fetch()).json();
    await route.fulfill({
      json: { next: null, results: results.filter(({ sign }) => !missingSigns.includes(sign)) },
    });
  });
}

test("editor home and horoscopes", async ({ page }) => {
  await hideHoroscopes(page);
  await openEditor(page);
  await captureText(page, "Needs attention", "editor/home");
  await captureScrolled(
    page,
    findControl(page, "Identification", "heading"),
    "editor/home-statistics",
  );

  await pressControl(page, /^2 horoscopes missing/);
  await captureScreen(page, "editor/horoscopes");

  await pressControl(page, /^Aries/);
  await captureScreen(page, "editor/horoscope-form");
});

test("offline", async ({ page }) => {
  await openEditor(page);
  await findText(page, "Needs attention").waitFor();
  await disconnectApi(page);
  await pressControl(page, "Directory listings");
  await pressControl(page, "Back");
  await captureText(page, "Editing needs a connection.", "editor/home-offline");
});

test("guide entry form", async ({ page }) => {
  await openEntry(page, "Malachite");
  await captureScreen(page, "editor/entry");
  await captureGroup(page, "Name and description", "entry-description");
  await captureGroup(page, "Drawing", "entry-drawing");
  await captureGroup(page, "Mineral facts", "entry-facts");
  await captureGroup(page, "Care and safety", "entry-care");
  await captureGroup(page, "Tradition", "entry-tradition");
  await captureGroup(page, "Ethical sourcing", "entry-sourcing");
  await captureGroup(page, "Look-alikes and fakes", "entry-look-alikes");

  await pressControl(page, "Photos");
  await pressControl(page, "Add a photo");
  await pickGalleryPhotos(page, ["malachite"]);
  await findText(page, "Cover photo").waitFor();
  await captureScrolled(page, findControl(page, "Photos"), "editor/entry-photos");

  await pressControl(page, "Delete entry");
  await pressControl(page, "Delete");
  await captureScreen(page, "editor/entry-in-use");
});

test("guide list and new entry", async ({ page }) => {
  await openEditor(page);
  await pressControl(page, "Guide entries");
  await captureText(page, "Acanthite", "editor/entries");

  await fillField(page, "Search by any name", "kryptonite crystal");
  await captureScreen(page, "editor/no-matches");

  await pressControl(page, "New entry");
  await captureScreen(page, "editor/entry-new");

  await fillFields(page, { Name: "Testite", Summary: "An invented stone", Description: "Rare." });
  await pressControl(page, "Green", "checkbox");
  await pressControl(page, "Save");
  await captureScreen(page, "editor/entry-errors");
});

test("reference photos", async ({ page }) => {
  const { name } = (await listCrystals()).data.find(({ identifiable }) => !identifiable);
  await openEntry(page, name);
  await pressControl(page, /^Reference photos/);
  await captureScreen(page, "editor/references-empty");

  await pressControl(page, "Add photos");
  await pickGalleryPhotos(page, ["selenite", "turquoise", "tigers-eye"]);
  await captureText(page, "3 of 5 ready", "editor/references");

  await failRequests(page, "/photos");
  await pressControl(page, "Add photos");
  await pickGalleryPhotos(page, ["lapis-lazuli", "pyrite"]);
  await captureText(page, "Not every photo", "editor/references-failed");

  await page.unrouteAll();
  await pressControl(page, "Retry");
  await captureText(page, "More photos refine", "editor/references-complete");
});

test("articles", async ({ page }) => {
  await openEditor(page);
  await pressControl(page, "Articles");
  await pressControl(page, "Industry", "tab");
  await captureScreen(page, "editor/articles");

  await page
    .getByRole("button", { name: /Industry ·/ })
    .first()
    .click();
  await captureScreen(page, "editor/article-form");
  await captureScrolled(page, findText(page, "Cover photo"), "editor/article-details");

  await pressControl(page, "Preview", "tab");
  await captureScrolled(page, findControl(page, "Preview", "tab"), "editor/article-preview");
});

test("listings and a conflict", async ({ page }) => {
  const { token: auth } = await openEditor(page);
  const body = {
    name: "Sample Polar Stones",
    type: "shop",
    lat: -77.85,
    lng: 166.67,
    active: false,
  };
  const { id, updatedAt } = (await createListing({ auth, body })).data;
  await pressControl(page, "Directory listings");
  await captureScreen(page, "editor/listings");

  await pressControl(page, /^Sample Polar Stones/);
  await fillField(page, "Description", "Meteorites and moraine pebbles.");
  await captureScreen(page, "editor/listing-form");

  await updateListing({ auth, path: { id }, body: { hours: "Summer only", updatedAt } });
  await pressControl(page, "Active", "switch");
  await pressControl(page, "Save");
  await findControl(page, "Save mine").waitFor();
  await captureScrolled(page, findControl(page, "Active", "switch"), "editor/conflict");

  await deleteListing({ auth, path: { id } });
  await pressControl(page, "Back");
  await pressControl(page, "Discard");
  await pressControl(page, /^Sample Polar Stones/);
  await captureScreen(page, "editor/deleted");
});

test("vendors", async ({ page }) => {
  await openEditor(page);
  await pressControl(page, "Vendors");
  await captureScreen(page, "editor/vendors");

  await pressControl(page, "Review due", "tab");
  await pressControl(page, /^Sample Tourmaline Claim/);
  await captureScreen(page, "editor/vendor-form");
  await captureScrolled(page, findText(page, /^Badges$/), "editor/vendor-badges");
  await captureScrolled(page, findText(page, "Crystals they sell"), "editor/vendor-crystals");
});
