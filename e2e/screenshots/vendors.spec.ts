import { randomUUID } from "node:crypto";

import { findCrystal } from "../support/api";
import {
  disconnectApi,
  failRequests,
  fillField,
  findText,
  openApp,
  pressControl,
  stallRequests,
  test,
} from "../support/app";
import { captureScreen } from "../support/screenshots";

const VENDORS_PATH = "/explore?section=vendors";

function scrollToText(page, text) {
  return findText(page, text).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("vendor list", async ({ page }) => {
  await openApp(page, VENDORS_PATH);
  await findText(page, "12 crystals").waitFor();
  await captureScreen(page, "vendors/list");

  await pressControl(page, "Filter by: Crystal");
  await fillField(page, "Search crystals", "clear quartz");
  await captureScreen(page, "vendors/crystal-sheet");

  await pressControl(page, /^Clear quartz/, "option");
  await captureScreen(page, "vendors/filtered");

  await pressControl(page, "Ethical sourcing", "checkbox");
  await findText(page, "No vendors match").waitFor();
  await captureScreen(page, "vendors/no-matches");
});

test("vendor detail", async ({ page }) => {
  await openApp(page, VENDORS_PATH);
  await pressControl(page, /^Sample Lapidary/);
  await findText(page, "Behind the badges").waitFor();
  await captureScreen(page, "vendors/detail");

  await scrollToText(page, "No certification exists");
  await captureScreen(page, "vendors/detail-crystals");

  await scrollToText(page, "heated, dyed");
  await captureScreen(page, "vendors/detail-questions");
});

test("vendor with an old claim", async ({ page }) => {
  await openApp(page, `/crystals/${(await findCrystal("smoky-quartz")).id}`);
  await scrollToText(page, "Related vendors");
  await captureScreen(page, "vendors/related");

  await pressControl(page, /^Sample Tourmaline Claim/);
  await scrollToText(page, "over a year ago");
  await captureScreen(page, "vendors/review-due");
});

test("vendors that have not loaded", async ({ page }) => {
  await stallRequests(page, "/vendors");
  await openApp(page, VENDORS_PATH);
  await findText(page, "Sustainability").waitFor();
  await captureScreen(page, "vendors/loading");

  await failRequests(page, "/vendors");
  await pressControl(page, "Ethical sourcing", "checkbox");
  await captureScreen(page, "vendors/error");

  await disconnectApi(page);
  await pressControl(page, "Retry");
  await captureScreen(page, "vendors/offline");
});

test("removed vendor", async ({ page }) => {
  await openApp(page, `/vendors/${randomUUID()}`);
  await findText(page, "no longer listed").waitFor();
  await captureScreen(page, "vendors/not-found");
});
