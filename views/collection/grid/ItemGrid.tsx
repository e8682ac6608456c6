import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";

import { ItemTile } from "./ItemTile";
import { OverLimitNotice } from "./OverLimitNotice";
import { useRefreshCollection } from "./useRefreshCollection";

import type { CollectionItem } from "@/api/generated";
import { GRID_GAP, SCREEN_MARGIN } from "@/constants/layout";
import type { CrystalsById } from "@/hooks/crystals";

export const COLUMN_COUNT = 3;

interface ItemGridProps {
  items: CollectionItem[];
  crystalsById: CrystalsById;
  /** The grid returns to its top when this changes. */
  scrollResetKey: string;
  emptyContent: ReactElement;
}

export function ItemGrid({
  items,
  crystalsById,
  scrollResetKey,
  emptyContent,
}: ItemGridProps): ReactNode {
  const listRef = useRef<FlashListRef<CollectionItem>>(null);
  const refreshProps = useRefreshCollection();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ItemTile item={item} crystal={crystalsById.get(item.crystalId)} />}
      ListHeaderComponent={OverLimitNotice}
      ListEmptyComponent={emptyContent}
      // By default the list would follow the visible items, and hide a new one above them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Each tile has GRID_GAP / 2 of padding on both sides.
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN - GRID_GAP / 2 }}
      {...refreshProps}
    />
  );
}
