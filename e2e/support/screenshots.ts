import {
  disconnectApi,
  failRequests,
  failRoute,
  findControl,
  findText,
  pressControl,
  stallRequests,
} from "./app";

const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
/** Covers a sheet's transition, a list's new layout and the decoding of images. */
const LAYOUT_DELAY_MS = 600;
const THEME_DELAY_MS = 200;

/** Saves the current state on both devices and in both themes, as screenshots/NAME-WIDTH-THEME.png. */
export async function captureScreen(page, name, onResize = async () => {}) {
  const devTools = await page.context().newCDPSession(page);

  for (const { viewport, insets } of DEVICES) {
    await page.setViewportSize(viewport);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await onResize();
    for (const colorScheme of ["dark", "light"]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}-${viewport.width}-${colorScheme}.png` });
    }
  }
}

/** Captures the screen once it shows `text`. */
export async function captureText(page, text, name) {
  await findText(page, text).waitFor();
  await captureScreen(page, name);
}

/** Captures the screen scrolled to `locator`, which stays clear of a header that overlays it. */
export async function captureScrolled(page, locator, name) {
  const scrollToLocator = () =>
    locator.evaluate((element) => {
      element.style.scrollMarginTop = "120px";
      element.scrollIntoView();
    });
  await scrollToLocator();
  await captureScreen(page, name, scrollToLocator);
}

/** Captures a screen with nothing cached while `apiPath` is pending, fails, and is unreachable. */
export async function captureRequestStates(page, { name, apiPath }, openScreen) {
  const stalledRoutes = await stallRequests(page, apiPath);
  await openScreen();
  await findControl(page, "Loading", "progressbar").waitFor();
  await captureScreen(page, `${name}-loading`);

  await failRequests(page, apiPath);
  await Promise.all(stalledRoutes.map(failRoute));
  await captureText(page, "This didn't load", `${name}-error`);

  await disconnectApi(page);
  await pressControl(page, "Retry");
  await captureText(page, "You're offline", `${name}-offline-uncached`);
}
