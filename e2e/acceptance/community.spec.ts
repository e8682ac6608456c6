import { expect } from "@playwright/test";

import { getSampleImagePath, signUpCollector } from "../support/api";
import {
  chooseFiles,
  findControl,
  findText,
  openApp,
  pressControl,
  submitSignIn,
  test,
} from "../support/app";
import { publishPost } from "../support/posts";

import { createItem } from "@/api/generated";
import { SAMPLE_PASSWORD } from "@/dev/sampleLogins";

async function reportAsNewUser(page, post) {
  await openApp(page, "/community", await signUpCollector());
  await pressControl(page, `Options for post by ${post.authorName}`);
  await pressControl(page, /Report post/);
  await pressControl(page, /Spam/, "option");
  await pressControl(page, "Send report");
  await findText(page, "An editor will take a look").waitFor();
}

async function expectFeedWithout(page, post) {
  await findControl(page, /^Open post by/).waitFor();
  await expect(page.getByText(post.caption)).toHaveCount(0);
}

test("a first post follows the guidelines and appears in the feed", async ({ page }) => {
  await openApp(page, "/community", await signUpCollector("First Poster"));
  await pressControl(page, "New post");
  await pressControl(page, "Agree and continue");

  await chooseFiles(page, "Photo from gallery", getSampleImagePath("citrine"));
  await findControl(page, "Remove photo").waitFor();
  await pressControl(page, "Share");

  await expect(findControl(page, "Open post by First Poster")).toBeVisible();
});

test("acceptance check 10: reports by three users hide a post", async ({ page }) => {
  const post = await publishPost(await signUpCollector("Spammer"), "pyrite", "Buy my pyrite");

  await reportAsNewUser(page, post);
  await reportAsNewUser(page, post);
  await reportAsNewUser(page, post);

  await openApp(page, "/community", await signUpCollector());
  await expectFeedWithout(page, post);
});

test("acceptance check 12: a deleted account cannot sign in and has no posts", async ({ page }) => {
  const session = await signUpCollector();
  const post = await publishPost(session, "fluorite", "My last post");
  const item = { crystalId: post.crystalId, photoIds: [post.photoId] };
  await createItem({ auth: session.token, body: item });
  await openApp(page, "/community", session);
  await findText(page, post.caption).waitFor();

  await openApp(page, "/profile");
  await pressControl(page, /Delete account/);
  await pressControl(page, "Delete my account");
  await pressControl(page, "Delete");
  await findText(page, "Your account has been deleted.").waitFor();

  await submitSignIn(page, session.user.email, SAMPLE_PASSWORD);
  await expect(findText(page, "Wrong email or password")).toBeVisible();
  await openApp(page, "/community");
  await expectFeedWithout(page, post);
});
