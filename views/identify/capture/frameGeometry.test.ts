import { calculateFrameCrop } from "./frameGeometry";

const PREVIEW = { width: 400, height: 600 };
const FRAME_SIZE = 300;

it.each([
  ["has the preview's shape", { width: 2000, height: 3000 }, { originX: 250, originY: 750 }],
  ["is wider than the preview", { width: 2250, height: 3000 }, { originX: 375, originY: 750 }],
  ["is taller than the preview", { width: 2000, height: 4000 }, { originX: 250, originY: 1250 }],
  ["was rotated with the device", { width: 3000, height: 2250 }, { originX: 750, originY: 375 }],
])("crops to the frame when the photo %s", (_description, photo, expectedOrigin) => {
  const crop = calculateFrameCrop(photo, PREVIEW, FRAME_SIZE);

  expect(crop).toEqual({ ...expectedOrigin, width: 1500, height: 1500 });
});
