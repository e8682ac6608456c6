import { expect } from "@playwright/test";

import { findCrystal, signInSampleUser } from "../support/api";
import { fillField, findControl, findText, openApp, pressControl, test } from "../support/app";

import { createListing } from "@/api/generated";
import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

/** Far from every city that has sample listings. */
const ALICE_SPRINGS = { latitude: -23.7, longitude: 133.88 };

async function addListing(name, lat) {
  const { token } = await signInSampleUser(SAMPLE_EMAILS.editor);
  await createListing({
    auth: token,
    body: { name, type: "shop", lat, lng: ALICE_SPRINGS.longitude },
  });
}

test("acceptance check 8: only the listing in range is shown, with directions", async ({
  page,
  context,
}) => {
  await addListing("Near Shop", -23.673);
  await addListing("Far Shop", -23.34);
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation(ALICE_SPRINGS);
  await page.route("https://maps.apple.com/**", (route) => route.fulfill({ body: "Map" }));

  await openApp(page, "/explore");
  await findText(page, "Near Shop").waitFor();
  await expect(page.getByText("Far Shop")).toHaveCount(0);

  await pressControl(page, "Near Shop, Shop · 3 km");
  await pressControl(page, "Directions");
  await expect(page).toHaveURL("https://maps.apple.com/?daddr=-23.67300,133.88000");
});

test("acceptance check 9: with location denied, a chosen city lists its places", async ({
  page,
}) => {
  await openApp(page, "/explore");
  await findText(page, "Location access is off").waitFor();

  await fillField(page, "Search for a city", "sao paulo");
  await pressControl(page, "São Paulo, Brazil");

  await expect(findText(page, "1 Example Street, São Paulo")).toBeVisible();
});

test("vendor filters combine practices and a crystal", async ({ page }) => {
  await openApp(page, "/explore?section=vendors");

  await pressControl(page, "Ethical sourcing", "checkbox");
  await pressControl(page, "Sustainability", "checkbox");
  await pressControl(page, "Filter by: Crystal");
  await fillField(page, "Search crystals", "malachite");
  await pressControl(page, /^Malachite/, "option");

  await expect(page.getByRole("button", { name: /^Sample/ })).toHaveText([
    /Sample Copper Cooperative/,
  ]);
});

test("a guide entry leads to a real vendor's evidence", async ({ page }) => {
  await openApp(page, `/crystals/${(await findCrystal("garnet")).id}`);

  await pressControl(page, /^Columbia Gem House/);

  await expect(findControl(page, "Source: columbiagemhouse.com", "link")).toBeVisible();
});
