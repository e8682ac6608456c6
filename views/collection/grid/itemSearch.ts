import type { CollectionItem, Crystal } from "@/api/generated";
import { getItemName } from "@/components/items/itemNames";
import type { CrystalsById } from "@/hooks/crystals";
import { normaliseSearchText } from "@/utils/search";

export type SortOrder = "newest" | "name";

interface IndexEntry {
  item: CollectionItem;
  sortKey: string;
  text: string;
}

function buildIndexEntry(item: CollectionItem, crystal: Crystal | undefined): IndexEntry {
  const searchedValues = [
    item.customName,
    item.customCrystalName,
    crystal?.name,
    ...(crystal?.aliases ?? []),
    item.notes,
    item.intention,
    item.storageLocation,
    item.source,
    item.locality,
    item.catalogueNumber,
  ];

  return {
    item,
    sortKey: normaliseSearchText(getItemName(item, crystal)),
    text: normaliseSearchText(searchedValues.join(" ")),
  };
}

function compareByNewest(first: IndexEntry, second: IndexEntry): number {
  return second.item.catalogueNumber - first.item.catalogueNumber;
}

/** Not `localeCompare`: on Android, Hermes calls into Java for each comparison. */
function compareByName(first: IndexEntry, second: IndexEntry): number {
  if (first.sortKey === second.sortKey) return compareByNewest(first, second);
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Sorts and indexes `items` once, and returns a search for those that contain every word. */
export function createItemSearch(
  items: readonly CollectionItem[],
  crystalsById: CrystalsById,
  sortOrder: SortOrder,
): (searchText: string) => CollectionItem[] {
  const entries = items
    .map((item) => buildIndexEntry(item, crystalsById.get(item.crystalId)))
    .sort(sortOrder === "name" ? compareByName : compareByNewest);

  return (searchText) => {
    const words = normaliseSearchText(searchText).split(" ");
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ item }) => item);
  };
}
