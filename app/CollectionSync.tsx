import { useEffect, useRef } from "react";

import { prefetchThumbnails } from "@/api/prefetchThumbnails";
import { useCategories } from "@/hooks/categories";
import { useItems } from "@/hooks/items";
import { useIsOffline } from "@/hooks/useIsOffline";

/** Keeps the collection and its thumbnails ready for flight mode, even if its tab is never opened. */
export function CollectionSync(): null {
  useCategories();
  const { data: items, isFetched } = useItems();
  const isOffline = useIsOffline();
  const cachedPhotoIds = useRef(new Set<string>());

  useEffect(() => {
    // The signed URLs in the device's copy may have expired, so this waits for the first download.
    if (!items || !isFetched || isOffline) return;

    const covers = items.flatMap(({ photos }) => photos.slice(0, 1));
    const otherPhotos = items.flatMap(({ photos }) => photos.slice(1));
    const controller = new AbortController();
    void prefetchThumbnails([...covers, ...otherPhotos], cachedPhotoIds.current, controller.signal);
    return () => controller.abort();
  }, [items, isFetched, isOffline]);

  return null;
}
