import { type ItemFormValues, MAX_PHOTO_COUNT } from "./itemFormSchema";

import type { CollectionItem } from "@/api/generated";
import type { StoredPhoto } from "@/utils/photos";

/** What the screen that opened the form already knows about the stone. */
export interface Prefill {
  crystalId?: string;
  customCrystalName?: string;
  identificationId?: string;
  photos?: StoredPhoto[];
  currency?: string;
}

function mergePhotos(itemPhotos: StoredPhoto[], addedPhotos: StoredPhoto[]): StoredPhoto[] {
  const photosById = new Map([...itemPhotos, ...addedPhotos].map((photo) => [photo.id, photo]));
  return [...photosById.values()].slice(0, MAX_PHOTO_COUNT);
}

/** `prefill` replaces an existing item's crystal, but never its name, photos or currency. */
export function buildDefaultValues(
  item: CollectionItem | undefined,
  prefill: Prefill,
): ItemFormValues {
  const crystalFields = prefill.crystalId || prefill.customCrystalName ? prefill : item;

  return {
    photos: mergePhotos(item?.photos ?? [], prefill.photos ?? []),
    identificationId: prefill.identificationId ?? item?.identificationId ?? null,
    crystalId: crystalFields?.crystalId ?? null,
    customCrystalName: crystalFields?.customCrystalName ?? "",
    customName: item?.customName ?? "",
    categoryId: item?.categoryId ?? null,
    newCategoryName: "",
    intention: item?.intention ?? "",
    notes: item?.notes ?? "",
    storageLocation: item?.storageLocation ?? "",
    acquiredOn: item?.acquiredOn ?? null,
    source: item?.source ?? "",
    locality: item?.locality ?? "",
    price: item?.price ?? "",
    currency: item?.price ? item.currency : (prefill.currency ?? ""),
    // Number drops the zeros that the server pads a decimal with.
    weightGrams: item?.weightGrams ? String(Number(item.weightGrams)) : "",
  };
}
