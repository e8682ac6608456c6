import { findCrystal, signInSampleUser, signUpCollector, uploadSampleImage } from "../support/api";
import {
  disconnectApi,
  failRequests,
  fillField,
  findControl,
  findText,
  openApp,
  pressControl,
  test,
} from "../support/app";
import { captureScreen, captureScrolled, captureText } from "../support/screenshots";
import { API_URL } from "../support/urls";

import { createCategory, createItem } from "@/api/generated";
import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

async function openSampleCollection(page, email = SAMPLE_EMAILS.subscriber) {
  await openApp(page, "/collection", await signInSampleUser(email));
  await findControl(page, "Rose quartz").waitFor();
}

test("grid", async ({ page }) => {
  await openSampleCollection(page, SAMPLE_EMAILS.fullCollection);
  await captureScreen(page, "collection/grid");

  await pressControl(page, "More");
  await captureScreen(page, "collection/menu");

  await pressControl(page, "Close");
  await fillField(page, "Search stones", "kryptonite");
  await captureScreen(page, "collection/no-matches");
});

test("guest", async ({ page }) => {
  await openApp(page, "/collection");
  await captureText(page, "A home for your stones", "collection/guest");

  await openApp(page, `/items/${crypto.randomUUID()}`);
  await captureText(page, "Is this your stone?", "collection/item-guest");
});

test("offline", async ({ page }) => {
  await openSampleCollection(page);
  await disconnectApi(page);
  await page.reload();
  await captureText(page, "You're offline", "collection/offline");

  await pressControl(page, "Malachite");
  await captureScreen(page, "collection/item-offline");

  await pressControl(page, "Back");
  await pressControl(page, "More");
  await pressControl(page, /^Categories/);
  await captureText(page, "New category", "collection/categories-offline");
});

test("over the limit after a downgrade", async ({ page }) => {
  await page.route(`${API_URL}/account`, async (route) => {
    const user = await (await route.fetch()).json();
    await route.fulfill({ json: { ...user, planStatus: "canceled", itemLimit: 25 } });
  });
  await openSampleCollection(page);
  await captureScreen(page, "collection/over-limit");
});

test("item detail", async ({ page }) => {
  await openSampleCollection(page);
  await pressControl(page, "Gran's cluster");
  await captureScreen(page, "collection/item");

  await captureScrolled(page, findText(page, /^Details$/), "collection/item-details");

  await openApp(page, `/items/${crypto.randomUUID()}`);
  await captureText(page, "Not in your collection", "collection/item-not-found");
});

test("unidentified item and long text", async ({ page }) => {
  const session = await signUpCollector();
  const auth = session.token;
  const slugs = ["tigers-eye", "citrine", "pyrite"];
  const photos = await Promise.all(slugs.map((slug) => uploadSampleImage(session, slug)));
  const { data: category } = await createCategory({
    auth,
    body: { name: "Stones from the long road trip" },
  });
  await createItem({ auth, body: { photoIds: photos.map(({ id }) => id) } });
  await createItem({
    auth,
    body: {
      crystalId: (await findCrystal("cinnabar")).id,
      categoryId: category.id,
      customName: "The very heavy red one that we carried home from Almadén in a sock",
    },
  });
  await openApp(page, "/collection", session);
  await pressControl(page, /^The very heavy/);
  await captureScreen(page, "collection/item-long-text");

  await pressControl(page, "Back");
  await pressControl(page, "Unidentified stone");
  await captureScreen(page, "collection/item-unidentified");

  await pressControl(page, "Edit");
  await captureScreen(page, "collection/edit");

  await fillField(page, "Name", "Beach find");
  await pressControl(page, "Save");
  await captureText(page, /^Saved$/, "collection/edit-saved");
});

test("new item", async ({ page }) => {
  await openSampleCollection(page);
  await pressControl(page, "Add a stone");
  await captureScreen(page, "collection/add");

  await pressControl(page, /^Crystal:/);
  await fillField(page, "Search crystals", "jasp");
  await captureScreen(page, "collection/add-crystal");

  await pressControl(page, /^Red jasper/, "option");
  await pressControl(page, "Catalogue details");
  await fillField(page, "Price", "twelve");
  await pressControl(page, "Save");
  await captureScrolled(page, findText(page, "Enter a price like"), "collection/add-invalid");

  await fillField(page, "Price", "12,50");
  await failRequests(page, "/items");
  await pressControl(page, "Save");
  await captureText(page, "Your changes are still here.", "collection/add-failed");
});

test("date and photo pickers", async ({ page }) => {
  await openSampleCollection(page);
  await pressControl(page, "Add a stone");

  await findText(page, "Choose a date").click();
  await captureText(page, "Done", "collection/add-date");
  await pressControl(page, "Done");

  // With a listener, Playwright leaves the file chooser open.
  page.on("filechooser", () => {});
  await pressControl(page, /Add a photo/);
  await pressControl(page, /Choose from gallery/);
  await captureText(page, "Preparing photos", "collection/add-preparing-photos");
});

test("categories", async ({ page }) => {
  await openSampleCollection(page);
  await pressControl(page, "Edit categories");
  await captureScreen(page, "collection/categories");

  await pressControl(page, "Rename Gifts");
  await fillField(page, "Category name", "Quartz");
  await pressControl(page, "Save name");
  await captureText(page, "You already have a category", "collection/categories-rename");
});
