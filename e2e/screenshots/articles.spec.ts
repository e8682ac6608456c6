import { randomUUID } from "node:crypto";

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

const INDUSTRY_PATH = "/explore?section=industry";

test("all articles", async ({ page }) => {
  await openApp(page);
  await pressControl(page, "See all", "link");
  await findText(page, "Source: Moyo Gems").waitFor();
  await captureScreen(page, "articles/all");

  await fillField(page, "Search articles and tips", "kryptonite");
  await findText(page, "Nothing matches that search").waitFor();
  await captureScreen(page, "articles/no-matches");

  await fillField(page, "Search articles and tips", "sun");
  await pressControl(page, "Tips", "tab");
  await findText(page, "Keep amethyst in the shade").waitFor();
  await captureScreen(page, "articles/tips");

  await pressControl(page, /Keep amethyst in the shade/);
  await captureScreen(page, "articles/reader-tip");
});

test("industry article", async ({ page }) => {
  await openApp(page, INDUSTRY_PATH);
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

test("list states", async ({ page }) => {
  await stallRequests(page, "/articles");
  await openApp(page, INDUSTRY_PATH);
  await findControl(page, "Loading", "progressbar").waitFor();
  await captureScreen(page, "articles/industry-loading");

  await failRequests(page, "/articles");
  await openApp(page, INDUSTRY_PATH);
  await findText(page, "This didn't load").waitFor();
  await captureScreen(page, "articles/industry-error");

  const emptyPage = { next: null, results: [] };
  await page.route(`${API_URL}/articles*`, (route) => route.fulfill({ json: emptyPage }));
  await pressControl(page, "Retry");
  await findText(page, "No industry articles yet").waitFor();
  await captureScreen(page, "articles/industry-empty");
});

test("reader states", async ({ page }) => {
  const path = `/articles/${randomUUID()}`;
  await openApp(page, path);
  await findText(page, "This article isn't available").waitFor();
  await captureScreen(page, "articles/reader-not-found");

  await stallRequests(page, path);
  await openApp(page, path);
  await findControl(page, "Loading", "progressbar").waitFor();
  await captureScreen(page, "articles/reader-loading");

  await disconnectApi(page);
  await openApp(page, path);
  await findControl(page, "Retry").waitFor();
  await captureScreen(page, "articles/reader-offline");
});
