import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { View, XStack, YStack } from "tamagui";

import { CategoryChips } from "./CategoryChips";
import { ItemGrid } from "./ItemGrid";
import { NoMatchingItems } from "./NoMatchingItems";
import { ALL_ITEMS_FILTER, buildCategoryFilters } from "./categoryFilters";
import { createItemSearch, type SortOrder } from "./itemSearch";

import type { CollectionItem } from "@/api/generated";
import { OfflineBanner } from "@/components/OfflineBanner";
import { SearchField } from "@/components/SearchField";
import { SelectPill } from "@/components/SelectPill";
import { useCategories } from "@/hooks/categories";
import { useCrystalsById } from "@/hooks/crystals";
import { buildSelectOptions } from "@/utils/buildSelectOptions";

const SORT_OPTIONS = buildSelectOptions<SortOrder>({ newest: "Newest", name: "Name" });

/** The grid, under the controls that search, sort and filter it on the device. */
export function CollectionBrowser({ items }: { items: CollectionItem[] }): ReactNode {
  const crystalsById = useCrystalsById();
  const { data: categories } = useCategories();
  const [searchText, setSearchText] = useState("");
  const [sortOrder, setSortOrder] = useState<SortOrder>("newest");
  const [filterKey, setFilterKey] = useState(ALL_ITEMS_FILTER.key);
  // Typing stays responsive while the grid renders the previous keystroke's matches.
  const deferredSearchText = useDeferredValue(searchText);

  const filters = useMemo(() => buildCategoryFilters(categories ?? [], items), [categories, items]);
  // The selected category may have been deleted.
  const filter = filters.find(({ key }) => key === filterKey) ?? ALL_ITEMS_FILTER;
  const searchItems = useMemo(
    () => createItemSearch(items, crystalsById, sortOrder),
    [items, crystalsById, sortOrder],
  );
  const matchingItems = useMemo(
    () => searchItems(deferredSearchText).filter(filter.includesItem),
    [searchItems, deferredSearchText, filter],
  );

  function showAllItems(): void {
    setSearchText("");
    setFilterKey(ALL_ITEMS_FILTER.key);
  }

  return (
    <>
      <YStack gap={8} paddingHorizontal="$screen">
        <OfflineBanner detail="Editing is paused." />
        <XStack gap="$grid">
          <View flex={1}>
            <SearchField
              value={searchText}
              placeholder="Search stones"
              onChangeText={setSearchText}
            />
          </View>
          <SelectPill
            label="Sort by"
            options={SORT_OPTIONS}
            value={sortOrder}
            onChange={setSortOrder}
          />
        </XStack>
      </YStack>
      <View paddingHorizontal="$screen" paddingVertical={5}>
        <CategoryChips filters={filters} selectedKey={filter.key} onSelect={setFilterKey} />
      </View>
      <ItemGrid
        items={matchingItems}
        crystalsById={crystalsById}
        scrollResetKey={`${sortOrder}:${filter.key}:${deferredSearchText}`}
        emptyContent={<NoMatchingItems searchText={deferredSearchText} onShowAll={showAllItems} />}
      />
    </>
  );
}
