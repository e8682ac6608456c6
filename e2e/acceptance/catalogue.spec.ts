import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";
import { unzipSync } from "fflate";

import { findCrystal, signUpCollector, uploadSampleImage } from "../support/api";
import { findControl, openApp, pressControl, test } from "../support/app";
import { subscribeToPlan } from "../support/billing";
import { chooseCsvFile, openCollectionMenuItem } from "../support/csvFiles";
import { addItem, fetchItems } from "../support/items";

import { createCategory, listCategories } from "@/api/generated";

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent("download");
  await pressControl(page, buttonName);
  return readFile(await (await download).path());
}

test("an export imports into a new account with every field", async ({ page }) => {
  const [owner, newOwner] = await Promise.all([signUpCollector(), signUpCollector()]);
  await subscribeToPlan(newOwner, "monthly");
  const fields = {
    crystalId: (await findCrystal("amethyst")).id,
    customName: "=Geode",
    notes: '- chipped, "slightly"\n+ repaired',
    intention: "calm",
    storageLocation: "bedroom shelf",
    acquiredOn: "2024-02-01",
    source: "@rockshop",
    locality: "Příbram",
    price: "1250.50",
    currency: "CZK",
    weightGrams: "1.234",
  };
  const { data: category } = await createCategory({ auth: owner.token, body: { name: "Quartz" } });
  const photo = await uploadSampleImage(owner, "amethyst");
  await addItem(owner, { ...fields, categoryId: category.id, photoIds: [photo.id] });

  await openApp(page, "/collection", owner);
  await openCollectionMenuItem(page, "Export everything");
  const files = unzipSync(await downloadFile(page, "Export and share"));
  expect(Object.keys(files)).toEqual(["collection.csv", "photos/0001-geode-1.jpg"]);

  await openApp(page, "/collection", newOwner);
  await pressControl(page, "Import a spreadsheet");
  await chooseCsvFile(page, Buffer.from(files["collection.csv"]!));
  await pressControl(page, "Preview stones");
  await pressControl(page, "Import 1 stone");
  await pressControl(page, "See your collection");

  await expect(findControl(page, "=Geode")).toBeVisible();
  expect(await fetchItems(newOwner)).toMatchObject([fields]);
  expect((await listCategories({ auth: newOwner.token })).data).toMatchObject([{ name: "Quartz" }]);
});

test("a spreadsheet imports with a changed column and a chosen date order", async ({ page }) => {
  const session = await signUpCollector();
  await openApp(page, "/collection", session);

  await pressControl(page, "Import a spreadsheet");
  await chooseCsvFile(page, Buffer.from("Mineral;Bought;Size\nPyrite;01/02/2024;4 cm"));
  await pressControl(page, "Size: Leave out");
  await page.getByRole("option", { name: "Notes" }).click();
  await pressControl(page, "Preview stones");
  await pressControl(page, "1 February", "radio");
  await pressControl(page, "Import 1 stone");
  await pressControl(page, "See your collection");

  expect(await fetchItems(session)).toMatchObject([
    { acquiredOn: "2024-02-01", notes: "Size: 4 cm" },
  ]);
});

test("labels for chosen stones arrive as a PDF", async ({ page }) => {
  const session = await signUpCollector();
  await addItem(session, { customName: "Geode" });
  await openApp(page, "/collection", session);

  await openCollectionMenuItem(page, "Print labels");
  await pressControl(page, "Geode, No. 1", "checkbox");

  expect((await downloadFile(page, "Make 1 label")).toString()).toMatch(/^%PDF/);
});
