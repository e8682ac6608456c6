import { readFile } from "node:fs/promises";

/** Grants camera access, and makes the browser's camera film an image in the middle of a table. */
export async function setCameraImage(page, imagePath) {
  await page.context().grantPermissions(["camera"]);
  await page.addInitScript(
    (imageUrl) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = await createImageBitmap(await (await fetch(imageUrl)).blob());
        const canvas = Object.assign(document.createElement("canvas"), {
          width: 900,
          height: 1200,
        });
        const context = canvas.getContext("2d");
        const stream = canvas.captureStream();
        const drawFrame = () => {
          context.drawImage(image, 0, 0, 1, image.height, 0, 0, 900, 1200);
          context.drawImage(image, 150, 300, 600, 600);
        };
        drawFrame();
        setInterval(drawFrame, 200);
        return stream;
      };
    },
    `data:image/jpeg;base64,${await readFile(imagePath, "base64")}`,
  );
}

/** Waits for the first frames. In a browser, expo-camera reports that it is ready before them. */
export function waitForCamera(page) {
  return page.waitForFunction(
    () => document.querySelector("video")?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}
