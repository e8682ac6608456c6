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

function waitForCovers(page) {
  return findControl(page, / min$/).locator("img").waitFor();
}

test("guest", async ({ page }) => {
  await openApp(page);
  await waitForCovers(page);
  await captureScreen(page, "home/guest");

  await pressControl(page, "Choose your sign");
  await findControl(page, /^Leo/, "option").waitFor();
  await captureScreen(page, "home/sign-sheet");
});

test("collector", async ({ page }) => {
  await openApp(page, "/", await signUpCollector());
  await waitForCovers(page);
  await captureScreen(page, "home/collector");

  await pressControl(page, "Choose your sign");
  await pressControl(page, /^Pisces/, "option");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await findControl(page, /^Pisces/).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "home/your-sign");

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
