import { randomUUID } from "node:crypto";

import { signInSampleUser } from "../support/api";
import { fillField, openApp, pressControl, test } from "../support/app";
import { captureScreen, captureText } from "../support/screenshots";

import { createListing } from "@/api/generated";
import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

const LONDON = { latitude: 51.52, longitude: -0.15 };

test.describe("with location allowed", () => {
  test.use({ permissions: ["geolocation"], geolocation: LONDON });

  test("directory", async ({ page }) => {
    await openApp(page, "/explore");
    await captureText(page, "Sample Crystal Corner", "directory/list");

    await pressControl(page, "Radius: 25 km");
    await captureScreen(page, "directory/radius");
    await pressControl(page, "100 km", "option");

    await pressControl(page, /^Sample Crystal Corner/);
    await captureText(page, "Plan your visit", "directory/listing");
  });

  test("city sheet", async ({ page }) => {
    await openApp(page, "/explore");
    await pressControl(page, "Location: Near you");
    await captureScreen(page, "directory/city-sheet");

    await fillField(page, "Search for a city", "santa cruz");
    await captureText(page, "Bolivia", "directory/city-sheet-results");

    await pressControl(page, "Santa Cruz de la Sierra, Bolivia");
    await captureScreen(page, "directory/chosen-city");
  });
});

test("location denied", async ({ page }) => {
  await openApp(page, "/explore");
  await captureText(page, "Where shall we look?", "directory/denied");

  await fillField(page, "Search for a city", "portland");
  await captureText(page, "Oregon", "directory/city-results");

  await fillField(page, "Search for a city", "portland, atlantis");
  await captureText(page, "No city by that name", "directory/no-city");
});

test("linked listings", async ({ page }) => {
  const { token } = await signInSampleUser(SAMPLE_EMAILS.editor);
  const body = {
    name: "Sample Psychic Studio and Tea Rooms of the Old Harbour",
    type: "reader",
    lat: 0,
    lng: 0,
  };
  const { data: listing } = await createListing({ auth: token, body });
  await openApp(page, `/listings/${listing.id}`);
  await captureText(page, "Hours not listed", "directory/sparse-listing");

  await openApp(page, `/listings/${randomUUID()}`);
  await captureText(page, "no longer listed", "directory/not-found");
});
