import { signUpCollector } from "../support/api";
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

test("guest", async ({ page }) => {
  await openApp(page);
  await page.getByRole("button", { name: / min$/ }).locator("img").first().waitFor();
  await captureScreen(page, "home/guest");

  await pressControl(page, "Choose your sign");
  await findControl(page, /^Leo/, "option").waitFor();
  await captureScreen(page, "home/sign-sheet");
});

test("collector", async ({ page }) => {
  await openApp(page, "/", await signUpCollector());
  await pressControl(page, "Choose your sign");
  await pressControl(page, /^Leo/, "option");
  await findText(page, "What did you bring home?").scrollIntoViewIfNeeded();
  await captureScreen(page, "home/collector");

  await disconnectApi(page);
  await page.reload();
  await findText(page, "You're offline").waitFor();
  await captureScreen(page, "home/offline");
});

test("loading", async ({ page }) => {
  await stallRequests(page, "/articles");
  await openApp(page);
  await findControl(page, "Loading", "progressbar").waitFor();
  await captureScreen(page, "home/loading");
});

test("nothing loaded", async ({ page }) => {
  await failRequests(page, "/*");
  await openApp(page);
  await findText(page, "This didn't load").waitFor();
  await captureScreen(page, "home/error");

  await disconnectApi(page);
  await page.reload();
  await findText(page, "You're offline").waitFor();
  await captureScreen(page, "home/offline-first-launch");
});

test("nothing published", async ({ page }) => {
  const emptyPage = { next: null, results: [] };
  await page.route(`${API_URL}/articles*`, (route) => route.fulfill({ json: emptyPage }));
  await page.route(`${API_URL}/articles/daily-tip`, (route) =>
    route.fulfill({ json: { tip: null } }),
  );
  await page.route(`${API_URL}/horoscopes/latest`, (route) => route.fulfill({ json: [] }));
  await openApp(page);
  await findText(page, "Nothing to read yet").waitFor();
  await captureScreen(page, "home/empty");
});
