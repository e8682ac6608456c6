import sharp from "sharp";

import {
  findCrystal,
  getSampleImagePath,
  signInSampleUser,
  signUpCollector,
  uploadSampleImage,
} from "../support/api";
import {
  disconnectApi,
  failRoute,
  findText,
  openApp,
  pressControl,
  stallRequests,
  test,
} from "../support/app";
import { setCameraImage, waitForCamera } from "../support/camera";
import { chooseFromGallery, deleteNextUpload, identifyImage } from "../support/identifications";
import { captureScreen, captureText } from "../support/screenshots";
import { API_URL } from "../support/urls";

import { createItem } from "@/api/generated";
import { SAMPLE_EMAILS } from "@/dev/sampleLogins";

const AMETHYST_PATH = getSampleImagePath("amethyst");
const AMETHYST_ANSWERS = /^(See-through|Glassy|About the same|No pull|Neither|White or none)$/;

async function openResult(page, image) {
  const session = await signUpCollector();
  const { id } = await identifyImage(session, image);
  await openApp(page, `/identifications/${id}`, session);
}

test("camera, result and another angle", async ({ page }) => {
  await setCameraImage(page, AMETHYST_PATH);
  await openApp(page, "/identify", await signUpCollector());
  await waitForCamera(page);
  await captureText(page, "3 identifications left", "identify/camera");

  await pressControl(page, "Photo tips");
  await captureText(page, "Use daylight", "identify/tips");
  await pressControl(page, "Close");

  await pressControl(page, "Take a photo");
  await captureText(page, "Add to collection", "identify/result");
  await findText(page, "A photo can't prove").scrollIntoViewIfNeeded();
  await captureScreen(page, "identify/result-details");

  await pressControl(page, "Add another angle");
  await waitForCamera(page);
  await captureScreen(page, "identify/add-angle");
  await pressControl(page, "Take a photo");
  await findText(page, "From 2 photos").scrollIntoViewIfNeeded();
  await captureScreen(page, "identify/result-two-photos");
});

test("gallery, failure and progress", async ({ page }) => {
  await openApp(page, "/identify", await signUpCollector());
  await captureText(page, "Show us your stone", "identify/permission");

  await chooseFromGallery(page, AMETHYST_PATH);
  await captureText(page, "Drag to move", "identify/crop");

  await deleteNextUpload(page);
  await pressControl(page, "Use photo");
  await captureText(page, "Identification failed", "identify/failed");

  await stallRequests(page, "/identifications");
  await pressControl(page, "Try again");
  await captureText(page, "Taking a close look", "identify/progress");
});

test("guest, denied and offline", async ({ page }) => {
  await openApp(page, "/identify");
  await captureText(page, "Name a stone from a photo", "identify/guest");

  await page.context().grantPermissions([]);
  await openApp(page, "/identify", await signUpCollector());
  await captureText(page, "Camera access is off", "identify/denied");

  await disconnectApi(page);
  await page.reload();
  await captureText(page, "You're offline", "identify/offline");
});

test("camera in use", async ({ page }) => {
  await page.context().grantPermissions(["camera"]);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("Device in use"));
  });
  await openApp(page, "/identify", await signUpCollector());
  await captureText(page, "The camera isn't available", "identify/no-camera");
});

test("no credits", async ({ page }) => {
  await setCameraImage(page, getSampleImagePath("tigers-eye"));
  await openApp(page, "/identify", await signInSampleUser(SAMPLE_EMAILS.noCredits));
  await captureText(page, "Free identifications return", "identify/no-credits");
});

test("unidentified item", async ({ page }) => {
  const session = await signUpCollector();
  const photo = await uploadSampleImage(session, "malachite");
  const { data: item } = await createItem({ auth: session.token, body: { photoIds: [photo.id] } });
  await setCameraImage(page, getSampleImagePath("malachite"));
  await openApp(page, `/items/${item.id}`, session);

  await pressControl(page, "Identify");
  await captureText(page, "Use its saved photo", "identify/item");
  await findText(page, "Use its saved photo").click();
  await captureText(page, "Retake", "identify/item-result");
});

test("close candidates with a hazard", async ({ page }) => {
  const confidences = { amethyst: 0.38, fluorite: 0.29, erythrite: 0.21 };
  const candidates = await Promise.all(
    Object.entries(confidences).map(async ([slug, confidence]) => {
      const { id, name } = await findCrystal(slug);
      return { crystalId: id, name, confidence };
    }),
  );
  // No sample image splits every version of the model three ways.
  await page.route(`${API_URL}/identifications/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), candidates } });
  });
  await openResult(page, AMETHYST_PATH);
  await captureText(page, "is our best guess", "identify/result-close");
});

test("unrecognised", async ({ page }) => {
  const blankImage = sharp({
    create: { width: 512, height: 512, channels: 3, background: "grey" },
  });
  await openResult(page, await blankImage.jpeg().toBuffer());
  await captureText(page, "We couldn't recognise this stone", "identify/unrecognised");
});

test("narrow it down", async ({ page }) => {
  await openResult(page, AMETHYST_PATH);
  await pressControl(page, "Narrow it down");

  for (const answerCount of [0, 1, 2, 3, 4, 5]) {
    await page.getByLabel(`${answerCount} of 6 answered`).waitFor();
    await captureScreen(page, `identify/question-${answerCount + 1}`);
    await page.getByRole("radio", { name: AMETHYST_ANSWERS }).click();
  }
  await captureText(page, "That's every question", "identify/questions-done");
});

test("narrow it down: saving, error and offline", async ({ page }) => {
  const answersPath = "/identifications/*/answers";
  const answer = page.getByRole("radio", { name: AMETHYST_ANSWERS });
  await openResult(page, AMETHYST_PATH);
  await pressControl(page, "Narrow it down");

  const stalledRoutes = await stallRequests(page, answersPath);
  await answer.click();
  await captureScreen(page, "identify/question-saving");

  await Promise.all(stalledRoutes.map(failRoute));
  await captureText(page, "Not saved. Tap your answer again", "identify/question-error");

  await disconnectApi(page);
  await answer.click();
  await captureText(page, "You're offline", "identify/question-offline");
});

test("history", async ({ page }) => {
  const session = await signUpCollector();
  for (const slug of ["turquoise", "rose-quartz", "amethyst"]) {
    await identifyImage(session, getSampleImagePath(slug));
  }
  await openApp(page, "/identify", session);
  await pressControl(page, "History");
  await captureText(page, /^\d+%$/, "identify/history");

  await openApp(page, `/identifications/${crypto.randomUUID()}`);
  await captureText(page, "We couldn't find this result", "identify/result-not-found");
});
