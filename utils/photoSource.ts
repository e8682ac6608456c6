import type { ImageSource } from "expo-image";

import { type AnyPhoto, isLocalPhoto } from "./photos";

export type PhotoSize = "thumbnail" | "full";

/** Caches by photo ID, because a private photo's signed URL changes with every response. */
export function buildPhotoSource(photo: AnyPhoto, size: PhotoSize): ImageSource {
  if (isLocalPhoto(photo)) return { uri: photo.uri };
  return { uri: size === "full" ? photo.url : photo.thumbnailUrl, cacheKey: `${photo.id}-${size}` };
}
