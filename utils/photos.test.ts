import { preparePhoto } from "./photos";

import {
  buildImage,
  imageContext,
  releaseImage,
  saveImage,
} from "@/dev/testing/fakeImageManipulator";

function preparePhotoOfSize(width, height) {
  imageContext.renderAsync.mockResolvedValueOnce(buildImage(width, height));
  return preparePhoto("file:///gallery/stone.jpg");
}

it.each([
  [4032, 3024, { width: 1024 }],
  [3024, 4032, { height: 1024 }],
])("limits the long edge of a %i × %i photo", async (width, height, expectedSize) => {
  await preparePhotoOfSize(width, height);

  expect(imageContext.resize).toHaveBeenCalledWith(expectedSize);
});

it("does not enlarge a small photo", async () => {
  await preparePhotoOfSize(640, 480);

  expect(imageContext.resize).not.toHaveBeenCalled();
});

it("re-encodes a photo that needs no resizing", async () => {
  await preparePhotoOfSize(640, 480);

  expect(saveImage).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

it("releases the full-size bitmap", async () => {
  await preparePhotoOfSize(4032, 3024);

  expect(releaseImage).toHaveBeenCalled();
});
