import { getSampleImagePath, signInSampleUser } from "./api";
import { fillField, openApp, pressControl } from "./app";
import { chooseFromGallery } from "./identifications";

import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

export async function openEditor(page) {
  const session = await signInSampleUser(SAMPLE_EMAILS.editor);
  await openApp(page, "/editor", session);
  return session;
}

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
}

/** Answers an open "Add a photo" sheet with sample images. */
export function pickGalleryPhotos(page, slugs) {
  return chooseFromGallery(page, slugs.map(getSampleImagePath));
}

/** Answers an open crystal sheet. */
export async function pickCrystal(page, name) {
  await fillField(page, "Search crystals", name);
  await page.getByRole("option").first().click();
}

export async function saveForm(page) {
  await pressControl(page, "Save");
  await page.getByLabel("Save", { exact: true }).waitFor({ state: "detached" });
}
