import { expect } from "@playwright/test";

import { signUpCollector } from "../support/api";
import {
  disconnectApi,
  fillField,
  findControl,
  findText,
  openApp,
  pressControl,
  test,
} from "../support/app";
import { addItem, addItems, fetchItems } from "../support/items";

import { createCategory, getItem } from "@/api/generated";

test("acceptance check 4: at 25 items, + opens the Paywall and creates nothing", async ({
  page,
}) => {
  const session = await signUpCollector();
  await addItems(session, 25);
  await openApp(page, "/collection", session);
  await findText(page, "25/25").waitFor();

  await pressControl(page, "Add a stone");

  await expect(findText(page, "Room for every stone")).toBeVisible();
  expect(await fetchItems(session)).toHaveLength(25);
});

test("acceptance check 5: a new item shows in the grid, its category and Detail", async ({
  page,
}) => {
  await openApp(page, "/collection", await signUpCollector());
  await findText(page, "No crystals yet. Identify or add one.").waitFor();

  await pressControl(page, "Add a stone");
  await pressControl(page, /^Crystal:/);
  await fillField(page, "Search crystals", "amethyst");
  await page
    .getByRole("option", { name: /^Amethyst/ })
    .first()
    .click();
  await pressControl(page, /^Category:/);
  await fillField(page, "Find or create a category", "Quartz");
  await pressControl(page, "Create “Quartz”");
  await fillField(page, "Intention", "calm");
  await fillField(page, "Notes", "From the spring show");
  await fillField(page, "Storage location", "bedroom shelf");
  await pressControl(page, "Save");

  await expect(page.getByTestId("item-tile")).toHaveCount(1);
  await pressControl(page, "Quartz", "checkbox");
  await pressControl(page, "Amethyst");
  await expect(findText(page, "From the spring show")).toBeVisible();
  await expect(findText(page, /^calm$/)).toBeVisible();
  await expect(findText(page, "bedroom shelf")).toBeVisible();
  await expect(findText(page, /^Quartz\s*Category$/)).toBeVisible();
});

test("acceptance check 6: deleting a category leaves its item uncategorised", async ({ page }) => {
  const session = await signUpCollector();
  const { data: category } = await createCategory({
    auth: session.token,
    body: { name: "Quartz" },
  });
  await addItem(session, { customName: "Citrine", categoryId: category.id });
  await openApp(page, "/collection", session);

  await pressControl(page, "More");
  await pressControl(page, /^Categories/);
  await pressControl(page, "Delete Quartz");
  await pressControl(page, "Delete");
  await findText(page, "No categories yet").waitFor();
  await pressControl(page, "Back");
  await pressControl(page, "Citrine");

  await expect(findText(page, "Uncategorised")).toBeVisible();
  expect(await fetchItems(session)).toMatchObject([{ categoryId: null }]);
});

test("acceptance check 11: after a cold start offline the collection is read-only", async ({
  page,
}) => {
  const session = await signUpCollector();
  await addItem(session, { customName: "Citrine" });
  await openApp(page, "/collection", session);
  await findControl(page, "Citrine").waitFor();

  await disconnectApi(page);
  await openApp(page, "/collection");

  await expect(findText(page, "You're offline. Editing is paused.")).toBeVisible();
  await pressControl(page, "Citrine");
  await expect(findControl(page, "Edit")).toBeDisabled();
});

test("a failed save scrolls to its first error", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, "/collection", await signUpCollector());
  await pressControl(page, "Add a stone");
  await fillField(page, "Source", "Spring show");

  await pressControl(page, "Save");

  await expect(findText(page, "Add a photo, a crystal or a name.")).toBeInViewport();
});

// UTC−10 and UTC+13. A loop is how Playwright parametrises a test.
for (const timezoneId of ["Pacific/Honolulu", "Pacific/Tongatapu"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("the acquired date stays on its day", async ({ page }) => {
      const session = await signUpCollector();
      const { id } = await addItem(session, { customName: "Citrine", acquiredOn: "2026-03-01" });
      await openApp(page, `/items/${id}`, session);
      await pressControl(page, "Edit");

      await pressControl(page, "Acquired on: 1 March 2026");
      await expect(page.getByLabel("Date picker")).toHaveValue("2026-03-01");
      await fillField(page, "Date picker", "2026-01-01");
      await pressControl(page, "Done");
      await pressControl(page, "Save");
      await findText(page, /^Saved$/).waitFor();

      const { data: item } = await getItem({ auth: session.token, path: { id } });
      expect(item.acquiredOn).toBe("2026-01-01");
    });
  });
}
