import { findCrystal, signInSampleUser, signUpCollector, uploadSampleImage } from "../support/api";
import {
  disconnectApi,
  failRequests,
  fillField,
  findControl,
  findText,
  openApp,
  pressControl,
  stallRequests,
  test,
} from "../support/app";
import { captureScreen } from "../support/screenshots";
import { API_URL } from "../support/urls";

import { createCategory, createItem } from "@/api/generated";
import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

async function openSampleCollection(page, email = SAMPLE_EMAILS.subscriber) {
  await openApp(page, "/collection", await signInSampleUser(email));
  await findControl(page, "Rose quartz").waitFor();
}

function scrollToText(page, text) {
  return findText(page, text).evaluate((element) => element.scrollIntoView());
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

test("grid without items", async ({ page }) => {
  await openApp(page, "/collection");
  await findText(page, "A home for your stones").waitFor();
  await captureScreen(page, "collection/guest");

  await stallRequests(page, "/items");
  await openApp(page, "/collection", await signUpCollector());
  await findControl(page, "Loading", "progressbar").waitFor();
  await captureScreen(page, "collection/loading");

  await failRequests(page, "/items");
  await page.reload();
  await findControl(page, "Retry").waitFor();
  await captureScreen(page, "collection/error");

  await page.unrouteAll();
  await pressControl(page, "Retry");
  await findText(page, "No crystals yet").waitFor();
  await captureScreen(page, "collection/empty");

  await pressControl(page, "More");
  await pressControl(page, /^Categories/);
  await captureScreen(page, "collection/categories-empty");
});

test("offline", async ({ page }) => {
  await openSampleCollection(page);
  await disconnectApi(page);
  await page.reload();
  await findText(page, "You're offline").waitFor();
  await captureScreen(page, "collection/offline");

  await pressControl(page, "Malachite");
  await captureScreen(page, "collection/item-offline");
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

  await scrollToText(page, /^Details$/);
  await captureScreen(page, "collection/item-details");

  await openApp(page, `/items/${crypto.randomUUID()}`);
  await findText(page, "Not in your collection").waitFor();
  await captureScreen(page, "collection/item-not-found");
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
  await captureScreen(page, "collection/add-invalid");

  await fillField(page, "Price", "12,50");
  await failRequests(page, "/items");
  await pressControl(page, "Save");
  await findText(page, "Your changes are still here.").waitFor();
  await captureScreen(page, "collection/add-failed");
});

test("categories", async ({ page }) => {
  await openSampleCollection(page);
  await pressControl(page, "Edit categories");
  await captureScreen(page, "collection/categories");

  await pressControl(page, "Rename Gifts");
  await fillField(page, "Category name", "Quartz");
  await pressControl(page, "Save name");
  await findText(page, "You already have a category").waitFor();
  await captureScreen(page, "collection/categories-rename");
});
