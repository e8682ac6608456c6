import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "tamagui";

import { CareFilterTiles } from "./CareFilterTiles";
import { CareRow } from "./CareRow";
import { LocationHeading } from "./LocationHeading";
import { type CareFilter, filterCareEntries, groupByLocation, listCareEntries } from "./careGroups";

import type { CollectionItem } from "@/api/generated";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { ScreenBody } from "@/components/ScreenBody";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useCrystalsById } from "@/hooks/crystals";
import { useBottomInset } from "@/hooks/useBottomInset";

export function CareList({ items }: { items: CollectionItem[] }): ReactNode {
  const crystalsById = useCrystalsById();
  const bottomInset = useBottomInset();
  const [selectedFilter, setSelectedFilter] = useState<CareFilter | null>(null);

  const entries = useMemo(() => listCareEntries(items, crystalsById), [items, crystalsById]);
  // An edit may have removed the selected filter's last stone.
  const filter = filterCareEntries(entries, selectedFilter).length > 0 ? selectedFilter : null;
  const groups = groupByLocation(filterCareEntries(entries, filter));

  if (entries.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          specimen="clearQuartz"
          title="An easy-going collection"
          message="The guide rates all of your stones as safe to wash, to handle and to keep in the sun."
        />
      </ScreenBody>
    );
  }

  return (
    <FlashList
      data={groups.flatMap((group) => [group, ...group.entries])}
      keyExtractor={(row) => ("item" in row ? row.item.id : `location:${row.location}`)}
      getItemType={(row) => ("item" in row ? "entry" : "heading")}
      renderItem={({ item: row }) =>
        "item" in row ? <CareRow {...row} /> : <LocationHeading {...row} />
      }
      ListHeaderComponent={
        <CareFilterTiles entries={entries} selectedFilter={filter} onChange={setSelectedFilter} />
      }
      ListFooterComponent={
        <View paddingTop={12}>
          <Notice message="Stones that need no special care aren't listed. We judge a place only by its name, so check the others yourself." />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: SCREEN_MARGIN + bottomInset,
      }}
    />
  );
}
