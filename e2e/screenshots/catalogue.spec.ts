import { signInSampleUser, signUpCollector } from "../support/api";
import {
  disconnectApi,
  failRequests,
  failRoute,
  openApp,
  pressControl,
  stallRequests,
  test,
} from "../support/app";
import { chooseCsvFile, openCollectionMenuItem } from "../support/csvFiles";
import { captureScreen, captureText } from "../support/screenshots";

import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

const CSV_TEXT = `Cat. no;Mineral;Origin;Bought;Cost;Weight;Size
1;Amethyst;Artigas, Uruguay;01/02/2024;£45;1,2 kg;14 cm
2;Fool's gold;Navajún, Spain;03/06/2023;12,50 €;85 g;3 cm
Q-3;Fluorite;Rogerley Mine, Weardale;;£30;2 oz;5 cm
4;Beach pebble;Whitby;;;;`;

test("import", async ({ page }) => {
  await openApp(page, "/collection", await signUpCollector());
  await pressControl(page, "Import a spreadsheet");
  await captureScreen(page, "catalogue/import");

  await chooseCsvFile(page, Buffer.from(CSV_TEXT, "latin1"));
  await captureText(page, "invalid_csv", "catalogue/import-wrong-encoding");

  await chooseCsvFile(page, Buffer.from(CSV_TEXT));
  await captureText(page, "Preview stones", "catalogue/import-columns");

  await pressControl(page, "Preview stones");
  await captureScreen(page, "catalogue/import-ambiguous");

  await pressControl(page, "1 February", "radio");
  await captureText(page, "4 stones ready", "catalogue/import-ready");

  await pressControl(page, "Import 4 stones");
  await captureText(page, "4 stones added", "catalogue/import-done");
});

test("blocked import", async ({ page }) => {
  await openApp(page, "/collection", await signUpCollector());
  await pressControl(page, "Import a spreadsheet");
  await chooseCsvFile(page, Buffer.from("Mineral,Date,Weight\nJade,2019,\nOpal,,4 stone\nRuby,,"));
  await pressControl(page, "Preview stones");
  await captureScreen(page, "catalogue/import-errors");

  await chooseCsvFile(page, Buffer.from(`Mineral${"\nAgate".repeat(30)}`), "Choose another file");
  await pressControl(page, "Preview stones");
  await captureScreen(page, "catalogue/import-over-limit");
});

test("interrupted import", async ({ page }) => {
  await openApp(page, "/collection", await signUpCollector());
  await pressControl(page, "Import a spreadsheet");
  const stalledRoutes = await stallRequests(page, "/items/import");
  await chooseCsvFile(page, Buffer.from(CSV_TEXT));
  await captureText(page, "Reading your file", "catalogue/import-loading");

  await Promise.all(stalledRoutes.map(failRoute));
  await captureText(page, "server_error", "catalogue/import-failed");

  await disconnectApi(page);
  await chooseCsvFile(page, Buffer.from(CSV_TEXT));
  await captureText(page, "Check your connection", "catalogue/import-offline");
});

test("care, labels and export", async ({ page }) => {
  await openApp(page, "/collection", await signInSampleUser(SAMPLE_EMAILS.subscriber));
  await openCollectionMenuItem(page, "Care overview");
  await captureText(page, "Kitchen windowsill", "catalogue/care");
  await page.getByRole("checkbox", { name: "Keep dry" }).click();
  await captureScreen(page, "catalogue/care-filtered");

  await pressControl(page, "Back");
  await openCollectionMenuItem(page, "Print labels");
  await page.getByRole("checkbox", { name: "Rose quartz, No." }).click();
  await captureScreen(page, "catalogue/labels");
  await pressControl(page, "Paper: A4");
  await captureScreen(page, "catalogue/labels-paper");
  await page.getByRole("option", { name: "Letter" }).click();
  await failRequests(page, "/items/labels");
  await pressControl(page, "Make 1 label");
  await captureText(page, "server_error", "catalogue/labels-failed");

  await pressControl(page, "Back");
  await openCollectionMenuItem(page, "Export everything");
  await captureScreen(page, "catalogue/export");

  await failRequests(page, "/items/export");
  await pressControl(page, "Export and share");
  await captureText(page, "server_error", "catalogue/export-failed");

  await stallRequests(page, "/items/export");
  await pressControl(page, "Export and share");
  await captureScreen(page, "catalogue/export-progress");

  await pressControl(page, "Cancel");
  await disconnectApi(page);
  await pressControl(page, "Export and share");
  await captureScreen(page, "catalogue/export-offline");

  await pressControl(page, "Back");
  await openCollectionMenuItem(page, "Print labels");
  await captureText(page, "Connect to make labels.", "catalogue/labels-offline");
});
