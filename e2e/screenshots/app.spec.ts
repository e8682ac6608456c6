// Not the project's `test`, which fails on the error that React logs.
import { test } from "@playwright/test";

import { openApp } from "../support/app";
import { captureText } from "../support/screenshots";

test("render error", async ({ page }) => {
  // The Guide tab normalises its search text while it renders.
  await page.addInitScript(() => {
    Reflect.deleteProperty(String.prototype, "normalize");
  });
  await openApp(page, "/guide");
  await captureText(page, "Something went wrong", "app/render-error");
});
