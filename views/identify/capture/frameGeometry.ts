import type { CropRectangle } from "@/utils/photos";

export interface Size {
  width: number;
  height: number;
}

/** The side of the framing guide, which leaves room for the controls on a 320 × 568 screen. */
export function calculateFrameSize({ width, height }: Size): number {
  return Math.round(Math.min(width * 0.77, height * 0.4));
}

/**
 * Returns the part of a photo that a centred frame showed, in a preview that the photo covered.
 * It compares short and long edges, because Android rotates the photo with the device while the
 * preview stays in portrait.
 */
export function calculateFrameCrop(photo: Size, preview: Size, frameSize: number): CropRectangle {
  const pixelsPerPoint = Math.min(
    Math.min(photo.width, photo.height) / Math.min(preview.width, preview.height),
    Math.max(photo.width, photo.height) / Math.max(preview.width, preview.height),
  );
  const side = Math.floor(frameSize * pixelsPerPoint);

  return {
    originX: Math.floor((photo.width - side) / 2),
    originY: Math.floor((photo.height - side) / 2),
    width: side,
    height: side,
  };
}
