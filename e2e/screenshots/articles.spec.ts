import { randomUUID } from "node:crypto";

import { fillField, findText, openApp, pressControl, test } from "../support/app";
import { captureScreen, captureText } from "../support/screenshots";

test("all articles", async ({ page }) => {
  await openApp(page);
  await pressControl(page, "See all", "link");
  await captureText(page, "Source: Moyo Gems", "articles/all");

  await fillField(page, "Search articles and tips", "kryptonite");
  await captureText(page, "Nothing matches that search", "articles/no-matches");

  await fillField(page, "Search articles and tips", "sun");
  await pressControl(page, "Tips", "tab");
  await captureText(page, "Keep amethyst in the shade", "articles/tips");

  await pressControl(page, /Keep amethyst in the shade/);
  await captureScreen(page, "articles/reader-tip");
});

test("industry article", async ({ page }) => {
  await openApp(page, "/explore?section=industry");
  await page
    .getByRole("button", { name: /Source:/ })
    .locator("img")
    .first()
    .waitFor();
  await captureScreen(page, "articles/industry");

  await pressControl(page, /Lapis lazuli and the price of blue/);
  await captureScreen(page, "articles/reader");

  await findText(page, "What you can do").evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "articles/reader-end");
});

test("removed article", async ({ page }) => {
  await openApp(page, `/articles/${randomUUID()}`);
  await captureText(page, "This article isn't available", "articles/reader-not-found");
});
