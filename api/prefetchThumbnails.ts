import { noop } from "@tanstack/react-query";
import { Image } from "expo-image";

import { buildPhotoSource } from "@/utils/photoSource";
import type { StoredPhoto } from "@/utils/photos";

/** Android opens five connections to a host. The rest stay free for the images on screen. */
export const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

async function cacheThumbnail(photo: StoredPhoto): Promise<void> {
  const source = buildPhotoSource(photo, "thumbnail");
  if (source.cacheKey && (await Image.getCachePathAsync(source.cacheKey))) return;

  // `Image.prefetch` takes no cacheKey, and would store the file under its expiring URL.
  const image = await Image.loadAsync(source);
  image.release();
}

/**
 * Stores thumbnails on disk, in order, where PhotoImage finds them offline. It skips failures and
 * the photos in `cachedPhotoIds`, to which it adds each success.
 */
export async function prefetchThumbnails(
  photos: readonly StoredPhoto[],
  cachedPhotoIds: Set<string>,
  signal: AbortSignal,
): Promise<void> {
  const sharedIterator = photos.filter(({ id }) => !cachedPhotoIds.has(id)).values();

  async function runWorker(): Promise<void> {
    for (const photo of sharedIterator) {
      if (signal.aborted) return;
      await cacheThumbnail(photo).then(() => cachedPhotoIds.add(photo.id), noop);
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_DOWNLOAD_COUNT }, runWorker));
}
