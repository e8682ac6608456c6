import { expect } from "@playwright/test";

import {
  disconnectApi,
  fillField,
  findControl,
  findText,
  openApp,
  pressControl,
  test,
} from "../support/app";
import { API_URL } from "../support/urls";

async function openGuide(page) {
  await openApp(page, "/guide");
  await findText(page, "Acanthite").waitFor();
}

test("a guest finds and reads an entry after a cold start offline", async ({ page }) => {
  await openGuide(page);
  await disconnectApi(page);
  await openGuide(page);

  await fillField(page, "Name, or what the shop called it", "fools gold");
  await pressControl(page, /^Pyrite\b.* Also called Fool's gold$/);

  await expect(findText(page, "FeS₂")).toBeVisible();
});

test("an unchanged guide is not downloaded again", { lock: "guide" }, async ({ page }) => {
  await openGuide(page);

  const response = page.waitForResponse(`${API_URL}/crystals`);
  await openGuide(page);

  expect((await response).status()).toBe(304);
});

test("dragging the letter index scrolls to that letter", async ({ page }) => {
  await openGuide(page);
  const letterIndex = findControl(page, "Jump to letter", "slider");

  await letterIndex.getByText("C").dragTo(letterIndex.getByText("M"), { steps: 5 });

  await expect(findControl(page, /^Magnetite/)).toBeInViewport();
});
