import { signInSampleUser, signUpCollector } from "../support/api";
import {
  disconnectApi,
  failRequests,
  findText,
  openApp,
  pressControl,
  stallRequests,
  test,
} from "../support/app";
import { captureScreen } from "../support/screenshots";

import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

const SUBSCRIBE_LABEL = "Subscribe for $24.99 a year";

test("checkout", async ({ page }) => {
  await openApp(page, "/plans?reason=credits", await signUpCollector());
  await findText(page, /free identifications return/).waitFor();
  await captureScreen(page, "paywall/credits");

  await pressControl(page, SUBSCRIBE_LABEL);
  await captureScreen(page, "paywall/test-checkout");

  await pressControl(page, "Cancel");
  await captureScreen(page, "paywall/cancelled");

  await pressControl(page, SUBSCRIBE_LABEL);
  await pressControl(page, "Simulate error");
  await captureScreen(page, "paywall/failed");

  await failRequests(page, "/plan/refresh");
  await pressControl(page, SUBSCRIBE_LABEL);
  await pressControl(page, "Simulate success");
  await findText(page, "server_error").waitFor();
  await captureScreen(page, "paywall/refresh-failed");
});

test("full collection", async ({ page }) => {
  await openApp(page, "/plans?reason=collection", await signUpCollector());
  await pressControl(page, /Monthly/, "radio");
  await pressControl(page, "Restore purchase");
  await findText(page, /no subscription to restore/).waitFor();
  await captureScreen(page, "paywall/nothing-to-restore");

  await disconnectApi(page);
  await pressControl(page, "Restore purchase");
  await findText(page, "You're offline").waitFor();
  await captureScreen(page, "paywall/offline");
});

test("plans loading and unavailable", async ({ page }) => {
  await stallRequests(page, "/health");
  await openApp(page, "/plans", await signUpCollector());
  await findText(page, "Room for every stone").waitFor();
  await captureScreen(page, "paywall/loading");

  await failRequests(page, "/health");
  await page.reload();
  await findText(page, "server_error").waitFor();
  await captureScreen(page, "paywall/unavailable");
});

test("guest", async ({ page }) => {
  await openApp(page, "/plans");
  await findText(page, "Sign in to subscribe").waitFor();
  await captureScreen(page, "paywall/guest");
});

test("subscriber", async ({ page }) => {
  await openApp(page, "/plans", await signInSampleUser(SAMPLE_EMAILS.subscriber));
  await findText(page, /already yours/).waitFor();
  await captureScreen(page, "paywall/subscribed");
});
