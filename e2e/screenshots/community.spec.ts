import { randomUUID } from "node:crypto";

import { findCrystal, signInSampleUser, signUpCollector, uploadSampleImage } from "../support/api";
import {
  disconnectApi,
  fillField,
  findControl,
  findText,
  openApp,
  pressControl,
  test,
} from "../support/app";
import { publishPost } from "../support/posts";
import { captureScreen, captureScrolled, captureText } from "../support/screenshots";

import { createItem, hidePost, suspendAuthor } from "@/api/generated";
import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

const LONG_NAME = "Wilhelmina Featherstonehaugh";
const LONG_CAPTION = "I waited three gem shows for this one, and it was worth the wait. ".repeat(7);

test("feed", async ({ page }) => {
  await openApp(page, "/community", await signUpCollector());
  await page.getByRole("button", { name: /^Like/ }).first().click();
  await captureScreen(page, "community/feed");

  await pressControl(page, "Open post by Juniper Sample");
  await captureScreen(page, "community/post");
  await pressControl(page, "Options for post by Juniper Sample");
  await captureScreen(page, "community/post-menu");
  await pressControl(page, /Report post/);
  await pressControl(page, /Spam/, "option");
  await captureScreen(page, "community/report");

  await disconnectApi(page);
  await pressControl(page, "Send report");
  await captureScreen(page, "community/report-offline");
  await pressControl(page, "Close");
  await pressControl(page, "Back");
  await captureScreen(page, "community/feed-offline");
});

test("guest", async ({ page }) => {
  await openApp(page, "/community");
  await captureText(page, "Juniper Sample", "community/feed-guest");
});

test("feed without posts", async ({ page }) => {
  const crystal = await findCrystal("watermelon-tourmaline");
  await openApp(page, `/community?crystalId=${crystal.id}`, await signUpCollector());
  await captureText(page, "No posts tagged", "community/feed-no-matches");
  await pressControl(page, "My posts", "checkbox");
  await captureScreen(page, "community/own-posts-empty");

  await openApp(page, `/posts/${randomUUID()}`);
  await captureText(page, "This post isn't available", "community/post-not-found");
});

test("recent posts in the guide", async ({ page }) => {
  await openApp(page, `/crystals/${(await findCrystal("amethyst")).id}`);
  await captureScrolled(page, findControl(page, "See all posts", "link"), "community/recent-posts");

  await pressControl(page, "See all posts", "link");
  await captureText(page, "Amethyst posts", "community/crystal-posts");
});

test("compose", async ({ page }) => {
  const session = await signUpCollector();
  const photo = await uploadSampleImage(session, "fluorite");
  const body = { crystalId: (await findCrystal("fluorite")).id, photoIds: [photo.id] };
  await createItem({ auth: session.token, body });
  await openApp(page, "/community", session);

  await pressControl(page, "Community guidelines");
  await captureScreen(page, "community/guidelines");
  await pressControl(page, "Back");
  await pressControl(page, "New post");
  await captureScreen(page, "community/compose-guidelines");
  await pressControl(page, "Agree and continue");
  await captureScreen(page, "community/compose-empty");
  await pressControl(page, "Photo from collection");
  await captureScreen(page, "community/compose-collection");
  await pressControl(page, /Fluorite/, "option");
  await fillField(page, "Caption", "Green by day, violet at the edges.");
  await captureScreen(page, "community/compose");

  await disconnectApi(page);
  await pressControl(page, "Share");
  await captureScreen(page, "community/compose-offline");
});

test("blocking", async ({ page }) => {
  await openApp(page, "/community", await signUpCollector());
  await pressControl(page, "Options for post by Juniper Sample");
  await pressControl(page, /Block author/);
  await pressControl(page, "Block");
  await findText(page, "is blocked").waitFor();

  await openApp(page, "/profile");
  await pressControl(page, /Blocked/);
  await captureScreen(page, "community/blocked-users");
});

async function createSuspendedAuthor() {
  const author = await signUpCollector(LONG_NAME);
  const editor = await signInSampleUser(SAMPLE_EMAILS.editor);
  const post = await publishPost(author, "turquoise", LONG_CAPTION);
  await hidePost({ auth: editor.token, path: { id: post.id } });
  await suspendAuthor({ auth: editor.token, path: { id: post.userId } });
  return { author, editor };
}

test("suspended author", async ({ page }) => {
  const { author } = await createSuspendedAuthor();
  await openApp(page, "/community", author);
  await pressControl(page, "My posts", "checkbox");
  await captureScreen(page, "community/own-posts-under-review");
  await pressControl(page, `Open post by ${LONG_NAME}`);
  await captureScreen(page, "community/post-under-review");
  await pressControl(page, "Back");
  await pressControl(page, "New post");
  await captureScreen(page, "community/compose-suspended");
});

test("moderation", async ({ page }) => {
  const { editor } = await createSuspendedAuthor();
  await openApp(page, "/editor/moderation", editor);
  await captureText(page, "Dex Sample", "community/moderation");
  await captureScrolled(page, findText(page, "Tomas Sample"), "community/moderation-reported");
  await pressControl(page, "Suspended authors", "tab");
  await captureScreen(page, "community/moderation-suspended");
});
