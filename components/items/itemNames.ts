import type { CollectionItem, Crystal } from "@/api/generated";

export function formatCatalogueNumber(item: CollectionItem): string {
  return `No. ${item.catalogueNumber}`;
}

/** `crystal` is the item's guide entry. It is also undefined while the guide is loading. */
export function getItemName(item: CollectionItem, crystal: Crystal | undefined): string {
  const fallbackName = item.crystalId ? formatCatalogueNumber(item) : "Unidentified stone";
  return item.customName || crystal?.name || item.customCrystalName || fallbackName;
}
