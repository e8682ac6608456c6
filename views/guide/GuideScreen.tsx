import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { View, YStack } from "tamagui";

import { FilterBar } from "./list/FilterBar";
import { GuideList } from "./list/GuideList";
import { NoMatches } from "./list/NoMatches";
import { filterCrystals, hasActiveFilters, NO_FILTERS } from "./list/guideFilters";
import { createCrystalSearch } from "./list/guideSearch";

import { ListSkeleton } from "@/components/ListSkeleton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { SearchField } from "@/components/SearchField";
import { TabHeader } from "@/components/TabHeader";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { useCrystals } from "@/hooks/crystals";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useIsOffline } from "@/hooks/useIsOffline";
import { formatCount } from "@/utils/formatCount";

export function GuideScreen(): ReactNode {
  const crystalsQuery = useCrystals();
  const isOffline = useIsOffline();
  const [typedText, setTypedText] = useState("");
  const [filters, setFilters] = useState(NO_FILTERS);
  // The field shows each keystroke at once, and the list follows when React has time to render it.
  const searchText = useDeferredValue(typedText);

  const searchCrystals = useMemo(
    () => createCrystalSearch(crystalsQuery.data ?? []),
    [crystalsQuery.data],
  );
  const searchResults = useMemo(() => searchCrystals(searchText), [searchCrystals, searchText]);
  const matches = useMemo(() => filterCrystals(searchResults, filters), [searchResults, filters]);
  const matchCountText = formatCount(matches.length, "crystal");
  const isFiltered = searchText !== "" || hasActiveFilters(filters);
  useAnnouncement(useDebouncedValue(isFiltered ? matchCountText : null));

  function clearFilters(): void {
    setFilters(NO_FILTERS);
  }

  return (
    <Screen>
      <TabHeader title="Guide">
        {hasActiveFilters(filters) && (
          <TextLink label="Clear filters" marginRight={6} onPress={clearFilters} />
        )}
        {crystalsQuery.data && (
          <Text variant="small" secondary>
            {isOffline && "Offline · "}
            {matchCountText}
          </Text>
        )}
      </TabHeader>
      <YStack gap={4} paddingHorizontal="$screen" paddingBottom={6}>
        <SearchField
          value={typedText}
          placeholder="Name, or what the shop called it"
          onChangeText={setTypedText}
        />
        <FilterBar
          crystals={searchResults}
          filters={filters}
          disabled={!crystalsQuery.data}
          onChange={setFilters}
        />
      </YStack>
      <QueryView query={crystalsQuery} skeleton={<ListSkeleton />}>
        {() =>
          matches.length > 0 ? (
            <GuideList
              crystals={matches}
              searchText={searchText}
              filters={filters}
              onRefresh={crystalsQuery.refetch}
            />
          ) : (
            <ScreenBody>
              {/* Keeps the message at the top, where the search keyboard does not cover it. */}
              <View>
                <NoMatches unfilteredCount={searchResults.length} onClearFilters={clearFilters} />
              </View>
            </ScreenBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
