import { randomUUID } from "node:crypto";

import { findCrystal } from "../support/api";
import {
  disconnectApi,
  fillField,
  findControl,
  findText,
  openApp,
  pressControl,
  test,
} from "../support/app";
import { captureScreen, captureScrolled, captureText } from "../support/screenshots";
import { API_URL } from "../support/urls";

const SEARCH_LABEL = "Name, or what the shop called it";

async function openGuide(page) {
  await openApp(page, "/guide");
  await findText(page, "Acanthite").waitFor();
}

async function openEntry(page, slug) {
  const crystal = await findCrystal(slug);
  await openApp(page, `/crystals/${crystal.id}`);
  await findControl(page, "Add to collection").waitFor();
  return crystal;
}

function captureSection(page, title, name) {
  return captureScrolled(page, findControl(page, title, "heading"), name);
}

function removeGuidePhotos(page) {
  return page.route(`${API_URL}/crystals`, async (route) => {
    const response = await route.fetch({ headers: { Origin: route.request().headers().origin } });
    const json = (await response.json()).map((crystal) => ({ ...crystal, photos: [] }));
    await route.fulfill({ response, json });
  });
}

test("guide list", async ({ page }) => {
  await openGuide(page);
  await captureScreen(page, "guide/list");

  await findControl(page, "Jump to letter", "slider").getByText("A").hover();
  await page.mouse.down();
  await captureScreen(page, "guide/list-letter-index");
  await page.mouse.up();

  await fillField(page, SEARCH_LABEL, "gold");
  await captureText(page, "Golden healer quartz", "guide/search");

  await fillField(page, SEARCH_LABEL, "teapot");
  await captureScreen(page, "guide/search-no-matches");

  await disconnectApi(page);
  await openGuide(page);
  await captureScreen(page, "guide/list-offline");
});

test("guide filters", async ({ page }) => {
  await openGuide(page);
  await pressControl(page, "Hardness");
  await pressControl(page, /^Very hard/, "option");
  await captureScreen(page, "guide/filter-hardness");
  await pressControl(page, /^Show \d+ crystals/);

  await pressControl(page, "Colour");
  await pressControl(page, /^Green/, "option");
  await captureScreen(page, "guide/filter-colour");
  await pressControl(page, /^Show \d+ crystals/);
  await captureScreen(page, "guide/list-filtered");

  await fillField(page, SEARCH_LABEL, "calcite");
  await captureScreen(page, "guide/filter-no-matches");
});

test("guide entry", async ({ page }) => {
  await openEntry(page, "malachite");
  await captureScreen(page, "guide/entry");
  await captureSection(page, "Care and safety", "guide/entry-care");
  await captureSection(page, "Ethical sourcing", "guide/entry-sourcing");
  await captureSection(page, "Hardness", "guide/entry-hardness");
  await captureSection(page, "Mineral facts", "guide/entry-facts");

  await openEntry(page, "andara-glass");
  await captureScreen(page, "guide/entry-man-made");
  await captureSection(page, "Often mistaken for", "guide/entry-buying-advice");

  await openApp(page, `/crystals/${randomUUID()}`);
  await findControl(page, "Browse the guide").waitFor();
  await captureScreen(page, "guide/entry-not-found");
});

test("guide photo viewer", async ({ page }) => {
  const { photos } = await openEntry(page, "amethyst");
  test.skip(photos.length === 0, "GUIDE_PHOTO_DIRECTORY is not set");

  await pressControl(page, /^Enlarge photo 1/);
  await captureScreen(page, "guide/photo-viewer");
});

test("guide without photos", async ({ page }) => {
  await removeGuidePhotos(page);
  await openGuide(page);
  await captureScreen(page, "guide/list-artwork");

  await openEntry(page, "amethyst");
  await captureScreen(page, "guide/entry-artwork");
});
