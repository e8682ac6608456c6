import { readFile, rm } from "node:fs/promises";

import { expect } from "@playwright/test";

import { pressControl } from "./app";
import { API_URL } from "./urls";

import { createIdentification, createPhoto, getIdentification } from "@/api/generated";

const MEDIA_DIRECTORY = "test-results/media";

/** Identifies an image, given as a path or a Buffer, through the API. This uses a credit. */
export async function identifyImage({ token: auth }, image) {
  const file = new Blob([typeof image === "string" ? await readFile(image) : image]);
  const { data: photo } = await createPhoto({ auth, body: { file } });
  const { id } = (await createIdentification({ auth, body: { photoId: photo.id } })).data;
  const fetchResult = async () => (await getIdentification({ auth, path: { id } })).data;
  await expect.poll(fetchResult).toMatchObject({ status: "done" });
  return fetchResult();
}

export async function chooseFromGallery(page, imagePath) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressControl(page, "Choose from gallery");
  await (await fileChooser).setFiles(imagePath);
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
