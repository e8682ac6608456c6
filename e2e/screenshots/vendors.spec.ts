import { randomUUID } from "node:crypto";

import { findCrystal } from "../support/api";
import { disconnectApi, fillField, findText, openApp, pressControl, test } from "../support/app";
import { captureScreen, captureScrolled, captureText } from "../support/screenshots";

const VENDORS_PATH = "/explore?section=vendors";

test("vendor list", async ({ page }) => {
  await openApp(page, VENDORS_PATH);
  await captureText(page, "12 crystals", "vendors/list");

  await pressControl(page, "Filter by: Crystal");
  await fillField(page, "Search crystals", "clear quartz");
  await captureScreen(page, "vendors/crystal-sheet");

  await pressControl(page, /^Clear quartz/, "option");
  await captureScreen(page, "vendors/filtered");

  await pressControl(page, "Ethical sourcing", "checkbox");
  await captureText(page, "No vendors match", "vendors/no-matches");
});

test("vendor detail", async ({ page }) => {
  await openApp(page, VENDORS_PATH);
  await pressControl(page, /^Sample Lapidary/);
  await captureText(page, "Behind the badges", "vendors/detail");

  await captureScrolled(page, findText(page, "No certification exists"), "vendors/detail-crystals");

  await captureScrolled(page, findText(page, "heated, dyed"), "vendors/detail-questions");
});

test("vendor with an old claim", async ({ page }) => {
  await openApp(page, `/crystals/${(await findCrystal("smoky-quartz")).id}`);
  await captureScrolled(page, findText(page, "Related vendors"), "vendors/related");

  await pressControl(page, /^Sample Tourmaline Claim/);
  await captureScrolled(page, findText(page, "over a year ago"), "vendors/review-due");
});

test("offline", async ({ page }) => {
  await openApp(page, VENDORS_PATH);
  await findText(page, "12 crystals").waitFor();
  await disconnectApi(page);
  await pressControl(page, "Community", "tab");
  await pressControl(page, "Explore", "tab");
  await captureText(page, "may be out of date", "vendors/list-offline");
});

test("removed vendor", async ({ page }) => {
  await openApp(page, `/vendors/${randomUUID()}`);
  await captureText(page, "no longer listed", "vendors/not-found");
});
