const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

/** Follows the photo's shape, but never lets one post fill the screen or shrink to a strip. */
export function getFrameAspectRatio({ width, height }: { width: number; height: number }): number {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
