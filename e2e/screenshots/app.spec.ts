// Not the project's `test`, which fails on the error that React logs.
import { test } from "@playwright/test";

import { findText, openApp } from "../support/app";
import { captureScreen } from "../support/screenshots";

test("render error", async ({ page }) => {
  // The Guide tab normalises its search text while it renders.
  await page.addInitScript(() => {
    Reflect.deleteProperty(String.prototype, "normalize");
  });
  await openApp(page, "/guide");
  await findText(page, "Something went wrong").waitFor();
  await captureScreen(page, "app/render-error");
});
