import { signInSampleUser, signUpCollector } from "../support/api";
import {
  disconnectApi,
  fillField,
  findControl,
  findText,
  openApp,
  pressControl,
  test,
} from "../support/app";
import { subscribeToPlan } from "../support/billing";
import { captureScreen, captureText } from "../support/screenshots";
import { API_URL } from "../support/urls";

import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

async function openProfile(page, session) {
  await openApp(page, "/profile", session);
  await findControl(page, "Manage subscription").waitFor();
}

test("free plan", async ({ page }) => {
  await openProfile(page, await signInSampleUser(SAMPLE_EMAILS.fullCollection));
  await captureScreen(page, "profile/free");

  await findText(page, /^Druzy \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, "profile/rows");

  await pressControl(page, "Delete account");
  await captureScreen(page, "profile/delete-account");

  await disconnectApi(page);
  await openProfile(page);
  await captureScreen(page, "profile/offline");
});

test("paid plan", async ({ page }) => {
  const session = await signUpCollector("Marguerite Featherstonehaugh-W");
  await subscribeToPlan(session, "monthly");
  await openProfile(page, session);
  await captureScreen(page, "profile/subscriber");

  await pressControl(page, "Delete account");
  await captureScreen(page, "profile/delete-account-subscriber");

  await pressControl(page, "Manage subscription");
  await pressControl(page, "End subscription");
  await findText(page, /plan first/).waitFor({ state: "hidden" });
  await openProfile(page);
  await captureScreen(page, "profile/plan-ended");
});

test("payment due, with no password", async ({ page }) => {
  const session = await signInSampleUser(SAMPLE_EMAILS.subscriber);
  // The fake store never lets a payment fall due.
  const json = { ...session.user, planStatus: "past_due", hasPassword: false };
  await page.route(`${API_URL}/account`, (route) => route.fulfill({ json }));
  await openProfile(page, session);
  await captureScreen(page, "profile/payment-due");

  await pressControl(page, "Set a password");
  await captureScreen(page, "profile/set-password");
});

test("forms", async ({ page }) => {
  await openProfile(page, await signUpCollector());
  await pressControl(page, "Change display name");
  await captureScreen(page, "profile/display-name");

  await openProfile(page);
  await pressControl(page, "Change password");
  await captureScreen(page, "profile/change-password");

  await fillField(page, "Current password", "wrong password");
  await fillField(page, "New password", "moss agate 42");
  await pressControl(page, "Save password");
  await captureText(page, "That isn't your current password.", "profile/change-password-refused");
});

for (const title of ["Terms", "Privacy", "Acknowledgements"]) {
  test(title, async ({ page }) => {
    await openProfile(page, await signInSampleUser(SAMPLE_EMAILS.newUser));
    await pressControl(page, title);
    await captureScreen(page, `legal/${title.toLowerCase()}`);
  });
}
