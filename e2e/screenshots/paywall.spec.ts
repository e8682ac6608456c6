import { signInSampleUser, signUpCollector } from "../support/api";
import {
  disconnectApi,
  failRequests,
  openApp,
  pressControl,
  stallRequests,
  test,
} from "../support/app";
import { captureScreen, captureText } from "../support/screenshots";

import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

const SUBSCRIBE_LABEL = "Subscribe for $24.99 a year";

test("checkout", async ({ page }) => {
  await openApp(page, "/plans?reason=credits", await signUpCollector());
  await captureText(page, /free identifications return/, "paywall/credits");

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
  await captureText(page, "server_error", "paywall/refresh-failed");
});

test("full collection", async ({ page }) => {
  await openApp(page, "/plans?reason=collection", await signUpCollector());
  await pressControl(page, /Monthly/, "radio");
  await pressControl(page, "Restore purchase");
  await captureText(page, /no subscription to restore/, "paywall/nothing-to-restore");

  await disconnectApi(page);
  await pressControl(page, "Restore purchase");
  await captureText(page, "You're offline", "paywall/offline");
});

test("plans loading and unavailable", async ({ page }) => {
  await stallRequests(page, "/health");
  await openApp(page, "/plans", await signUpCollector());
  await captureText(page, "Room for every stone", "paywall/loading");

  await failRequests(page, "/health");
  await page.reload();
  await captureText(page, "server_error", "paywall/unavailable");
});

test("guest", async ({ page }) => {
  await openApp(page, "/plans");
  await captureText(page, "Sign in to subscribe", "paywall/guest");
});

test("subscriber", async ({ page }) => {
  await openApp(page, "/plans", await signInSampleUser(SAMPLE_EMAILS.subscriber));
  await captureText(page, /already yours/, "paywall/subscribed");
});
