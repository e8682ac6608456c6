import { buildUniqueEmail } from "../support/api";
import { disconnectApi, fillField, openApp, pressControl, test } from "../support/app";
import { readMagicCode } from "../support/mail";
import { captureScreen, captureText } from "../support/screenshots";

test("sign in", async ({ page }) => {
  await openApp(page, "/auth/signin");
  await captureText(page, "Welcome to Druzy", "auth/sign-in");

  await fillField(page, "Email", "mara@example.com");
  await fillField(page, "Password", "not the password");
  await pressControl(page, "Sign in");
  await captureText(page, "Wrong email or password", "auth/sign-in-refused");

  await disconnectApi(page);
  await pressControl(page, "Sign in");
  await captureText(page, "You're offline", "auth/sign-in-offline");
});

test("sign up", async ({ page }) => {
  await openApp(page, "/auth/signup");
  await captureText(page, "Start collecting", "auth/sign-up");

  await pressControl(page, "Create account");
  await captureScreen(page, "auth/sign-up-invalid");
});

test("emailed code", async ({ page }) => {
  const email = buildUniqueEmail();
  await openApp(page, "/auth/signin");
  await fillField(page, "Email", email);
  await pressControl(page, "Email me a sign-in link");
  await captureText(page, "Check your email", "auth/code");

  await fillField(page, "Code", readMagicCode(email));
  await pressControl(page, "Continue");
  await captureText(page, "You're signed in", "auth/account-setup");
});
