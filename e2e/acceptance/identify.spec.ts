import { expect } from "@playwright/test";
import sharp from "sharp";

import { getSampleImagePath, signUpCollector } from "../support/api";
import { findControl, findText, openApp, pressControl, test } from "../support/app";
import { setCameraImage, waitForCamera } from "../support/camera";
import {
  chooseFromGallery,
  deleteNextUpload,
  fetchResult,
  identifyImage,
  submitFromGallery,
} from "../support/identifications";

import { getAccount } from "@/api/generated";

const AMETHYST_PATH = getSampleImagePath("amethyst");
const DATASET_DIRECTORY = process.env.PHOTO_DATASET_DIRECTORY;
/** A clear photo from the validation split, which the model was not trained on. */
const REAL_AMETHYST_PATH = `${DATASET_DIRECTORY}/amethyst/laduwka-fd6b68f80fe2.webp`;

async function getCreditsRemaining(session) {
  return (await getAccount({ auth: session.token })).data.creditsRemaining;
}

function getAmethystConfidence({ candidates }) {
  return candidates.find(({ name }) => name === "Amethyst")?.confidence ?? 0;
}

async function expectAmethystForOneCredit(page) {
  await expect(findControl(page, "Amethyst in the guide", "link")).toBeVisible();
  await pressControl(page, "Retake");
  await expect(findText(page, "2 identifications left")).toBeVisible();
}

async function openAmethystResult(page) {
  const session = await signUpCollector();
  const result = await identifyImage(session, AMETHYST_PATH);
  await openApp(page, `/identifications/${result.id}`, session);
  return { session, result };
}

test("acceptance check 1: photographing amethyst names it and charges a credit", async ({
  page,
}) => {
  await setCameraImage(page, AMETHYST_PATH);
  await openApp(page, "/identify", await signUpCollector());
  await waitForCamera(page);

  await pressControl(page, "Take a photo");

  await expectAmethystForOneCredit(page);
});

test("acceptance check 1: a real photo of amethyst is named", async ({ page }) => {
  test.skip(!DATASET_DIRECTORY, "PHOTO_DATASET_DIRECTORY is not set");
  await openApp(page, "/identify", await signUpCollector());

  await submitFromGallery(page, REAL_AMETHYST_PATH);

  await expectAmethystForOneCredit(page);
});

test("dragging a gallery photo chooses the part that is identified", async ({ page }, testInfo) => {
  // The stone is at the left end of a strip whose centre is empty.
  const stripPath = testInfo.outputPath("strip.jpg");
  await sharp(AMETHYST_PATH)
    .resize(500)
    .extend({ right: 1000, background: "grey" })
    .toFile(stripPath);
  await openApp(page, "/identify", await signUpCollector());
  await chooseFromGallery(page, stripPath);
  await findText(page, "Drag to move").waitFor();

  await page.mouse.move(10, 300);
  await page.mouse.down();
  await page.mouse.move(380, 300, { steps: 20 });
  await page.mouse.up();
  await pressControl(page, "Use photo");

  await expect(findControl(page, "Amethyst in the guide", "link")).toBeVisible();
});

test("polling delivers the result when the WebSocket is refused", async ({ page }) => {
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await openApp(page, "/identify", await signUpCollector());

  await submitFromGallery(page, AMETHYST_PATH);

  await expectAmethystForOneCredit(page);
});

test("acceptance check 2: the Paywall opens at 0 credits and nothing is sent", async ({ page }) => {
  const session = await signUpCollector();
  await Promise.all([1, 2, 3].map(() => identifyImage(session, AMETHYST_PATH)));
  const requestMethods = [];
  page.on("request", (request) => requestMethods.push(request.method()));
  await openApp(page, "/identify", session);
  await findText(page, "0 identifications left").waitFor();

  await chooseFromGallery(page, AMETHYST_PATH);

  await expect(findText(page, "Room for every stone")).toBeVisible();
  expect(requestMethods).not.toContain("POST");
  expect(await getCreditsRemaining(session)).toBe(0);
});

test("acceptance check 3: a failed identification is free", async ({ page }) => {
  const session = await signUpCollector();
  await identifyImage(session, AMETHYST_PATH);
  await openApp(page, "/identify", session);
  await deleteNextUpload(page);

  await submitFromGallery(page, AMETHYST_PATH);

  await expect(findText(page, "Identification failed, try again")).toBeVisible();
  expect(await getCreditsRemaining(session)).toBe(2);
});

test("another angle changes the result at no credit", async ({ page }) => {
  const { session, result } = await openAmethystResult(page);

  await pressControl(page, "Add another angle");
  await submitFromGallery(page, getSampleImagePath("fluorite"));

  await expect(findText(page, "From 2 photos")).toBeVisible();
  expect((await fetchResult(session, result.id)).candidates).not.toEqual(result.candidates);
  expect(await getCreditsRemaining(session)).toBe(2);
});

test("narrowing down changes the result at no credit", async ({ page }) => {
  const { session, result } = await openAmethystResult(page);

  await pressControl(page, "Narrow it down");
  await page.getByRole("radiogroup", { name: /\?$/ }).getByRole("radio").first().click();
  await findText(page, "Your answers").waitFor();
  await pressControl(page, "See result");

  await expect(findText(page, "1 answer given")).toBeVisible();
  expect(getAmethystConfidence(await fetchResult(session, result.id))).not.toBe(
    getAmethystConfidence(result),
  );
  expect(await getCreditsRemaining(session)).toBe(2);
});

test("adding a result to the collection records the chosen crystal", async ({ page }) => {
  const { session, result } = await openAmethystResult(page);

  await pressControl(page, "Add to collection");
  await pressControl(page, "Save");

  await expect
    .poll(() => fetchResult(session, result.id))
    .toMatchObject({ chosenCrystalId: result.candidates[0].crystalId });
});
