import { signUpCollector } from "../support/api";
import {
  disconnectApi,
  findControl,
  openApp,
  pressControl,
  stubResponses,
  test,
} from "../support/app";
import { captureScreen, captureScrolled, captureText } from "../support/screenshots";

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
  await captureScrolled(page, findControl(page, /^Pisces/), "home/your-sign");

  await disconnectApi(page);
  await page.reload();
  await captureText(page, "You're offline", "home/offline");
});

test("nothing published", async ({ page }) => {
  await stubResponses(page, "/articles", { next: null, results: [] });
  await stubResponses(page, "/articles/daily-tip", { tip: null });
  await stubResponses(page, "/horoscopes/latest", []);
  await openApp(page);
  await captureText(page, "Nothing to read yet", "home/empty");
});
