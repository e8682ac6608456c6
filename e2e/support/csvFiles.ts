import type { Page } from "@playwright/test";

import { chooseFiles, pressControl } from "./app";

export async function chooseCsvFile(page: Page, buffer: Buffer, buttonName = "Choose a CSV file") {
  await chooseFiles(page, buttonName, { name: "minerals.csv", mimeType: "text/csv", buffer });
}

export async function openCollectionMenuItem(page: Page, label: string) {
  await pressControl(page, "More");
  await page.getByRole("button", { name: label }).last().click();
}
