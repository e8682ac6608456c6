import type { Category, CollectionItem } from "@/api/generated";

export interface CategoryFilter {
  key: string;
  label: string;
  includesItem: (item: CollectionItem) => boolean;
}

export const ALL_ITEMS_FILTER: CategoryFilter = {
  key: "all",
  label: "All",
  includesItem: () => true,
};

const UNCATEGORISED_FILTER: CategoryFilter = {
  key: "uncategorised",
  label: "Uncategorised",
  includesItem: (item) => item.categoryId === null,
};

/** "All", each category, and "Uncategorised" when that is neither none nor all of the items. */
export function buildCategoryFilters(
  categories: readonly Category[],
  items: readonly CollectionItem[],
): CategoryFilter[] {
  const filters = categories.map<CategoryFilter>(({ id, name }) => ({
    key: id,
    label: name,
    includesItem: (item) => item.categoryId === id,
  }));

  const uncategorisedCount = items.filter(UNCATEGORISED_FILTER.includesItem).length;
  if (uncategorisedCount > 0 && uncategorisedCount < items.length) {
    filters.push(UNCATEGORISED_FILTER);
  }
  return [ALL_ITEMS_FILTER, ...filters];
}
