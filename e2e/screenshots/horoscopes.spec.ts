import { disconnectApi, openApp, pressControl, test } from "../support/app";
import { captureScreen, captureText } from "../support/screenshots";

const HOROSCOPES_PATH = "/explore?section=horoscopes";

test("horoscopes", async ({ page }) => {
  await openApp(page, HOROSCOPES_PATH);
  await captureText(page, /^Stone for/, "horoscopes/all-signs");

  await pressControl(page, /Choose your sign/);
  await pressControl(page, /^Virgo/, "option");
  await captureScreen(page, "horoscopes/your-sign");

  await pressControl(page, "Previous month");
  await pressControl(page, /^Month:/);
  await captureScreen(page, "horoscopes/month-sheet");

  await disconnectApi(page);
  await openApp(page, HOROSCOPES_PATH);
  await captureText(page, "You're offline", "horoscopes/offline");
});
