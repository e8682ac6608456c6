import type { CollectionItem } from "@/api/generated";
import { normaliseSearchText } from "@/utils/search";

const MAX_SUGGESTION_COUNT = 8;

/** The storage locations of `items` that complete `typedText`, most used first. */
export function suggestStorageLocations(
  items: readonly CollectionItem[],
  typedText: string,
): string[] {
  const itemCounts = new Map<string, number>();
  for (const { storageLocation } of items) {
    itemCounts.set(storageLocation, (itemCounts.get(storageLocation) ?? 0) + 1);
  }
  itemCounts.delete("");
  itemCounts.delete(typedText);

  const query = normaliseSearchText(typedText);
  return [...itemCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([location]) => location)
    .filter((location) => normaliseSearchText(location).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
