import { expect } from "@playwright/test";

import { signUpCollector } from "../support/api";
import { fillField, findControl, findText, openApp, pressControl, test } from "../support/app";
import { subscribeToPlan } from "../support/billing";
import { addItems, fetchItems } from "../support/items";

test("acceptance check 7: the monthly plan lifts the limit of 25 items", async ({ page }) => {
  const session = await signUpCollector();
  await addItems(session, 25);
  await openApp(page, "/collection", session);
  await findText(page, "25/25").waitFor();

  await pressControl(page, "Add a stone");
  await pressControl(page, /Monthly/, "radio");
  await pressControl(page, "Subscribe for $3.99 a month");
  await pressControl(page, "Simulate success");
  await findText(page, "Room for every stone").waitFor({ state: "hidden" });
  await pressControl(page, "Add a stone");
  await fillField(page, "Name", "Beach find");
  await pressControl(page, "Save");

  await expect(findControl(page, "Beach find")).toBeVisible();
  expect(await fetchItems(session)).toHaveLength(26);
  await openApp(page, "/profile");
  await expect(findControl(page, "Monthly plan", "heading")).toBeVisible();
});

test("ending the subscription in the store brings the limits back", async ({ page }) => {
  const session = await signUpCollector();
  await subscribeToPlan(session, "monthly");
  await openApp(page, "/profile", session);

  await pressControl(page, "Manage subscription");
  await pressControl(page, "End subscription");

  await expect(findText(page, "3 of 3 left")).toBeVisible();
});
