import { expect } from "@playwright/test";

import { buildUniqueEmail, signUpCollector } from "../support/api";
import { fillField, findText, openApp, pressControl, submitSignIn, test } from "../support/app";
import { readMagicCode } from "../support/mail";

import { SAMPLE_PASSWORD } from "@/dev/sampleLogins";

test("a new user signs up and has three credits", async ({ page }) => {
  await openApp(page);
  await pressControl(page, "Sign in");
  await pressControl(page, /Create an account/);

  await fillField(page, "Display name", "Mara");
  await fillField(page, "Email", buildUniqueEmail());
  await fillField(page, "Password", SAMPLE_PASSWORD);
  await pressControl(page, "Create account");

  await expect(findText(page, "3 identifications left")).toBeVisible();
});

test("a wrong password is refused inline", async ({ page }) => {
  const { user } = await signUpCollector();

  await submitSignIn(page, user.email, "not the password");

  await expect(findText(page, "Wrong email or password")).toBeVisible();
});

test("a new address gets an account from an emailed code", async ({ page }) => {
  const email = buildUniqueEmail();
  await openApp(page, "/auth/signin");
  await fillField(page, "Email", email);
  await pressControl(page, "Email me a sign-in link");
  await findText(page, "Check your email").waitFor();

  await fillField(page, "Code", readMagicCode(email));
  await pressControl(page, "Continue");
  await fillField(page, "Display name", "Mara");
  await pressControl(page, "Continue");

  await expect(findText(page, "3 identifications left")).toBeVisible();
});
