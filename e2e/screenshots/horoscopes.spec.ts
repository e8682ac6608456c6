import {
  disconnectApi,
  failRequests,
  findControl,
  findText,
  openApp,
  pressControl,
  stallRequests,
  test,
} from "../support/app";
import { captureScreen } from "../support/screenshots";
import { API_URL } from "../support/urls";

const HOROSCOPES_PATH = "/explore?section=horoscopes";

test("horoscopes", async ({ page }) => {
  await openApp(page, HOROSCOPES_PATH);
  await findText(page, /^Stone for/).waitFor();
  await captureScreen(page, "horoscopes/all-signs");

  await pressControl(page, /Choose your sign/);
  await pressControl(page, /^Virgo/, "option");
  await captureScreen(page, "horoscopes/your-sign");

  await pressControl(page, "Previous month");
  await pressControl(page, /^Month:/);
  await captureScreen(page, "horoscopes/month-sheet");

  await disconnectApi(page);
  await openApp(page, HOROSCOPES_PATH);
  await findText(page, "You're offline").waitFor();
  await captureScreen(page, "horoscopes/offline");
});

test("horoscope states", async ({ page }) => {
  await stallRequests(page, "/horoscopes/latest");
  await openApp(page, HOROSCOPES_PATH);
  await findControl(page, "Loading", "progressbar").waitFor();
  await captureScreen(page, "horoscopes/loading");

  await failRequests(page, "/horoscopes/latest");
  await openApp(page, HOROSCOPES_PATH);
  await findText(page, "This didn't load").waitFor();
  await captureScreen(page, "horoscopes/error");

  await page.route(`${API_URL}/horoscopes/latest`, (route) => route.fulfill({ json: [] }));
  await pressControl(page, "Retry");
  await findText(page, "No horoscopes yet").waitFor();
  await captureScreen(page, "horoscopes/empty");
});
