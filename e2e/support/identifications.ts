import { readFile, rm } from "node:fs/promises";

import { expect } from "@playwright/test";

import { chooseFiles, pressControl } from "./app";
import { API_URL } from "./urls";

import { createIdentification, createPhoto, getIdentification } from "@/api/generated";

const MEDIA_DIRECTORY = "test-results/media";

export async function fetchResult(session, id) {
  return (await getIdentification({ auth: session.token, path: { id } })).data;
}

/** Identifies an image, given as a path or a Buffer, through the API. This uses a credit. */
export async function identifyImage(session, image) {
  const auth = session.token;
  const file = new Blob([typeof image === "string" ? await readFile(image) : image]);
  const { data: photo } = await createPhoto({ auth, body: { file } });
  const { id } = (await createIdentification({ auth, body: { photoId: photo.id } })).data;

  await expect.poll(() => fetchResult(session, id)).toMatchObject({ status: "done" });
  return fetchResult(session, id);
}

export async function chooseFromGallery(page, imagePath) {
  await chooseFiles(page, "Choose from gallery", imagePath);
}

export async function submitFromGallery(page, imagePath) {
  await chooseFromGallery(page, imagePath);
  await pressControl(page, "Use photo");
}

/** Deletes the next upload's stored file before it is identified, so that the worker fails. */
export async function deleteNextUpload(page) {
  const upload = page.waitForResponse(`${API_URL}/photos`);
  await page.route(
    `${API_URL}/identifications`,
    async (route) => {
      const { storageRef } = await (await upload).json();
      await rm(`${MEDIA_DIRECTORY}/${storageRef}`);
      await route.continue();
    },
    { times: 1 },
  );
}
