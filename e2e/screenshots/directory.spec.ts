import { randomUUID } from "node:crypto";

import { signInSampleUser } from "../support/api";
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

import { createListing } from "@/api/generated";
import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

const LONDON = { latitude: 51.52, longitude: -0.15 };
const ISLE_OF_SKYE = { latitude: 57.4, longitude: -6.2 };

test.describe("with location allowed", () => {
  test.use({ permissions: ["geolocation"], geolocation: LONDON });

  test("directory", async ({ page }) => {
    await openApp(page, "/explore");
    await findText(page, "Sample Crystal Corner").waitFor();
    await captureScreen(page, "directory/list");

    await pressControl(page, "Radius: 25 km");
    await captureScreen(page, "directory/radius");
    await pressControl(page, "100 km", "option");

    await pressControl(page, /^Sample Crystal Corner/);
    await findText(page, "Plan your visit").waitFor();
    await captureScreen(page, "directory/listing");
  });

  test("city sheet", async ({ page }) => {
    await openApp(page, "/explore");
    await pressControl(page, "Location: Near you");
    await captureScreen(page, "directory/city-sheet");

    await fillField(page, "Search for a city", "santa cruz");
    await findText(page, "Bolivia").waitFor();
    await captureScreen(page, "directory/city-sheet-results");

    await pressControl(page, "Santa Cruz de la Sierra, Bolivia");
    await captureScreen(page, "directory/chosen-city");
  });

  test("empty directory", async ({ page, context }) => {
    await context.setGeolocation(ISLE_OF_SKYE);
    await openApp(page, "/explore");
    await findText(page, "No listings nearby yet").waitFor();
    await captureScreen(page, "directory/empty");
  });

  test("directory that has not loaded", async ({ page }) => {
    await stallRequests(page, "/listings");
    await openApp(page, "/explore");
    await findText(page, "Near you").waitFor();
    await captureScreen(page, "directory/loading");

    await failRequests(page, "/listings");
    await pressControl(page, "Shop", "checkbox");
    await captureScreen(page, "directory/error");

    await disconnectApi(page);
    await pressControl(page, "Retry");
    await captureScreen(page, "directory/offline");
  });
});

test("location denied", async ({ page }) => {
  await openApp(page, "/explore");
  await findText(page, "Where shall we look?").waitFor();
  await captureScreen(page, "directory/denied");

  await fillField(page, "Search for a city", "portland");
  await findText(page, "Oregon").waitFor();
  await captureScreen(page, "directory/city-results");

  await fillField(page, "Search for a city", "portland, atlantis");
  await findText(page, "No city by that name").waitFor();
  await captureScreen(page, "directory/no-city");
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
  await findText(page, "Hours not listed").waitFor();
  await captureScreen(page, "directory/sparse-listing");

  await openApp(page, `/listings/${randomUUID()}`);
  await findText(page, "no longer listed").waitFor();
  await captureScreen(page, "directory/not-found");
});
