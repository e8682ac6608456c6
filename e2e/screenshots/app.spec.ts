import { findText, openApp, test } from "../support/app";
import { captureScreen } from "../support/screenshots";

test("render error", async ({ page }) => {
  // Home reads the hour for its greeting while it renders.
  await page.addInitScript(() => {
    Reflect.deleteProperty(Date.prototype, "getHours");
  });
  await openApp(page, "/");
  await findText(page, "Something went wrong").waitFor();
  await captureScreen(page, "app/render-error");
});
