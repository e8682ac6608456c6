import { noop, onlineManager } from "@tanstack/react-query";
import { Image } from "expo-image";

import { getSessionToken } from "@/stores/session";
import { buildPhotoSource } from "@/utils/photoSource";
import type { StoredPhoto } from "@/utils/photos";

/** Android opens five connections to a host. The rest stay free for the images on screen. */
export const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

let latestQueue: StoredPhoto[] = [];

async function cacheThumbnail(photo: StoredPhoto): Promise<void> {
  const source = buildPhotoSource(photo, "thumbnail");
  if (source.cacheKey && (await Image.getCachePathAsync(source.cacheKey))) return;

  // `Image.prefetch` takes no cacheKey, and would store the file under its expiring URL.
  const image = await Image.loadAsync(source);
  image.release();
}

/**
 * Stores the thumbnails on disk, in order, where PhotoImage finds them offline. It stops on a
 * later call, on sign-out and when the connection is lost. The next call retries what is missing.
 */
export async function prefetchThumbnails(photos: readonly StoredPhoto[]): Promise<void> {
  const token = getSessionToken();
  const queue = [...photos];
  latestQueue = queue;

  async function drainQueue(): Promise<void> {
    while (queue === latestQueue && token === getSessionToken() && onlineManager.isOnline()) {
      const photo = queue.shift();
      if (!photo) return;
      await cacheThumbnail(photo).catch(noop);
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_DOWNLOAD_COUNT }, drainQueue));
}
