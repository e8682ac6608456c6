import { buildUniqueEmail } from "../support/api";
import { disconnectApi, fillField, findText, openApp, pressControl, test } from "../support/app";
import { readMagicCode } from "../support/mail";
import { captureScreen } from "../support/screenshots";

test("sign in", async ({ page }) => {
  await openApp(page, "/auth/signin");
  await findText(page, "Welcome to Druzy").waitFor();
  await captureScreen(page, "auth/sign-in");

  await fillField(page, "Email", "mara@example.com");
  await fillField(page, "Password", "not the password");
  await pressControl(page, "Sign in");
  await findText(page, "Wrong email or password").waitFor();
  await captureScreen(page, "auth/sign-in-refused");

  await disconnectApi(page);
  await pressControl(page, "Sign in");
  await findText(page, "You're offline").waitFor();
  await captureScreen(page, "auth/sign-in-offline");
});

test("sign up", async ({ page }) => {
  await openApp(page, "/auth/signup");
  await findText(page, "Start collecting").waitFor();
  await captureScreen(page, "auth/sign-up");

  await pressControl(page, "Create account");
  await captureScreen(page, "auth/sign-up-invalid");
});

test("emailed code", async ({ page }) => {
  const email = buildUniqueEmail();
  await openApp(page, "/auth/signin");
  await fillField(page, "Email", email);
  await pressControl(page, "Email me a sign-in link");
  await findText(page, "Check your email").waitFor();
  await captureScreen(page, "auth/code");

  await fillField(page, "Code", readMagicCode(email));
  await pressControl(page, "Continue");
  await findText(page, "You're signed in").waitFor();
  await captureScreen(page, "auth/account-setup");
});
