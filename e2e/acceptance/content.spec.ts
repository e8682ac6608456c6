import { expect } from "@playwright/test";

import { signInSampleUser, uploadSampleImage } from "../support/api";
import { findControl, findText, openApp, pressControl, test } from "../support/app";

import { createArticle } from "@/api/generated";
import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

test("a guest opens an editor's new article from Home, with its cover", async ({ page }) => {
  const editor = await signInSampleUser(SAMPLE_EMAILS.editor);
  const cover = await uploadSampleImage(editor, "pyrite");
  await createArticle({
    auth: editor.token,
    body: {
      title: "Fool's gold",
      body: "## The streak test",
      kind: "news",
      coverPhotoId: cover.id,
    },
  });
  await openApp(page);

  await pressControl(page, /^Fool's gold/);

  await expect(findControl(page, "The streak test", "heading")).toBeVisible();
  const coverImage = findControl(page, /^Enlarge photo/).locator("img");
  await expect(coverImage).toHaveJSProperty("naturalWidth", cover.width);
});

test("a guest goes from Home to twelve horoscopes, each with a stone", async ({ page }) => {
  await openApp(page);

  await pressControl(page, "All signs", "link");

  await expect(findText(page, /just for fun/)).toBeVisible();
  await expect(page.getByRole("button", { name: /Stone for/ })).toHaveCount(12);
});
