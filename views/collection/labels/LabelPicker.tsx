import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo, useState } from "react";
import { XStack, YStack } from "tamagui";

import { NoMatchingItems } from "../grid/NoMatchingItems";
import { createItemSearch } from "../grid/itemSearch";

import { LabelFooter } from "./LabelFooter";
import { LabelRow } from "./LabelRow";

import type { CollectionItem } from "@/api/generated";
import { OfflineBanner } from "@/components/OfflineBanner";
import { SearchField } from "@/components/SearchField";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useCrystalsById } from "@/hooks/crystals";

export function LabelPicker({ items }: { items: CollectionItem[] }): ReactNode {
  const crystalsById = useCrystalsById();
  const [searchText, setSearchText] = useState("");
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const searchItems = useMemo(
    () => createItemSearch(items, crystalsById, "newest"),
    [items, crystalsById],
  );
  const matches = useMemo(() => searchItems(searchText), [searchItems, searchText]);
  const areMatchesSelected = matches.every(({ id }) => selectedIds.has(id));
  // A refresh may have removed a selected item.
  const itemIds = items.map(({ id }) => id).filter((id) => selectedIds.has(id));

  function setSelection(changedItems: CollectionItem[], isSelected: boolean): void {
    const ids = new Set(selectedIds);
    for (const { id } of changedItems) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    setSelectedIds(ids);
  }

  return (
    <>
      <YStack gap={8} paddingHorizontal="$screen">
        <OfflineBanner detail="Connect to make labels." />
        <SearchField value={searchText} placeholder="Search stones" onChangeText={setSearchText} />
      </YStack>
      {matches.length > 0 && (
        <XStack alignItems="center" gap={12} paddingHorizontal="$screen">
          <Text variant="small" secondary flex={1}>
            Choose the stones to label.
          </Text>
          <TextLink
            label={areMatchesSelected ? "Clear" : "Select all"}
            justifyContent="flex-end"
            onPress={() => setSelection(matches, !areMatchesSelected)}
          />
        </XStack>
      )}
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LabelRow
            item={item}
            crystal={crystalsById.get(item.crystalId)}
            isSelected={selectedIds.has(item.id)}
            onPress={() => setSelection([item], !selectedIds.has(item.id))}
          />
        )}
        ListEmptyComponent={
          <NoMatchingItems searchText={searchText} onShowAll={() => setSearchText("")} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
      />
      <LabelFooter itemIds={itemIds} />
    </>
  );
}
