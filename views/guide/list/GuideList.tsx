import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from "react";
import { View } from "tamagui";

import { LETTER_INDEX_WIDTH, LetterIndex } from "./LetterIndex";
import type { GuideFilters } from "./guideFilters";
import { findMatchingAlias } from "./guideSearch";
import { buildListContent, type GuideListItem } from "./guideSections";

import type { Crystal } from "@/api/generated";
import { Text } from "@/components/Text";
import { CrystalRow } from "@/components/crystals/CrystalRow";
import { SCREEN_MARGIN } from "@/constants/layout";
import { type Refetch, usePullToRefresh } from "@/hooks/usePullToRefresh";

/** A shorter list is quicker to scroll than to index. */
const MIN_INDEXED_CRYSTAL_COUNT = 20;

interface GuideListProps {
  /** The crystals that match `searchText` and `filters`. */
  crystals: readonly Crystal[];
  searchText: string;
  filters: GuideFilters;
  onRefresh: Refetch;
}

export function GuideList({ crystals, searchText, filters, onRefresh }: GuideListProps): ReactNode {
  const listRef = useRef<FlashListRef<GuideListItem>>(null);
  const refreshProps = usePullToRefresh(onRefresh);
  const { items, sections } = useMemo(
    () => buildListContent(crystals, searchText),
    [crystals, searchText],
  );
  const hasLetterIndex = sections.length > 1 && crystals.length >= MIN_INDEXED_CRYSTAL_COUNT;

  useScrollToTop(listRef);

  // New criteria start at the top. A refreshed guide keeps the reader's position.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, filters]);

  function renderItem({ item }: { item: GuideListItem }): ReactElement {
    if (typeof item === "string") return <SectionHeader letter={item} />;

    const alias = findMatchingAlias(item, searchText);
    return (
      <CrystalRow
        crystal={item}
        description={alias && `Also called ${alias}`}
        paddingLeft={SCREEN_MARGIN}
        paddingRight={hasLetterIndex ? LETTER_INDEX_WIDTH : SCREEN_MARGIN}
      />
    );
  }

  return (
    <View flex={1}>
      <FlashList
        ref={listRef}
        {...refreshProps}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => (typeof item === "string" ? "header" : "crystal")}
        stickyHeaderIndices={sections.map((section) => section.headerIndex)}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={!hasLetterIndex}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: SCREEN_MARGIN }}
      />
      {hasLetterIndex && (
        <LetterIndex
          sections={sections}
          onSelect={({ headerIndex }) =>
            listRef.current?.scrollToIndex({ index: headerIndex, animated: false })
          }
        />
      )}
    </View>
  );
}

function SectionHeader({ letter }: { letter: string }): ReactNode {
  return (
    <View
      paddingHorizontal="$screen"
      paddingTop={8}
      paddingBottom={4}
      backgroundColor="$background"
    >
      <Text role="heading" variant="sectionLabel">
        {letter}
      </Text>
    </View>
  );
}
