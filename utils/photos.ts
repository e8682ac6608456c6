import { randomUUID } from "expo-crypto";
import {
  type ActionCrop,
  ImageManipulator,
  type ImageResult,
  SaveFormat,
} from "expo-image-manipulator";

const MAX_PHOTO_EDGE_PX = 1024;
/** At this quality even 1024 × 1024 pixels of noise stay under the server's 1.5 MB. */
export const JPEG_QUALITY = 0.8;

export type CropRectangle = ActionCrop["crop"];

/** A JPEG on the device. It keeps its `id` when uploaded, so a repeated upload stores it once. */
export interface LocalPhoto {
  id: string;
  uri: string;
}

export interface StoredPhoto {
  id: string;
  url: string;
  thumbnailUrl: string;
}

export type AnyPhoto = LocalPhoto | StoredPhoto;

export function isLocalPhoto(photo: AnyPhoto): photo is LocalPhoto {
  return "uri" in photo;
}

/** Crops, shrinks and always re-encodes as JPEG, because pickers can label HEIC bytes as JPEG. */
export async function renderJpeg(
  uri: string,
  maxEdgePx: number,
  crop?: CropRectangle,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  if (crop) context.crop(crop);

  // Rendering applies the EXIF orientation, so these are the upright dimensions.
  const fullSizeImage = await context.renderAsync();
  const { width, height } = fullSizeImage;
  // Native bitmaps otherwise stay in memory until the next garbage collection.
  fullSizeImage.release();
  if (Math.max(width, height) > maxEdgePx) {
    context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
  }

  const image = await context.renderAsync();
  context.release();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

/** Makes a photo that the server accepts. */
export async function preparePhoto(uri: string, crop?: CropRectangle): Promise<LocalPhoto> {
  const file = await renderJpeg(uri, MAX_PHOTO_EDGE_PX, crop);
  return { id: randomUUID(), uri: file.uri };
}
