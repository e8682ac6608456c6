import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View, XStack, YStack } from "tamagui";

import { CityPrompt } from "./CityPrompt";
import { ListingList } from "./ListingList";
import { ListingSkeleton } from "./ListingSkeleton";
import { OriginSheet } from "./OriginSheet";
import { TypeChips } from "./TypeChips";
import { setChosenCity, useChosenCity } from "./chosenCity";
import { formatDistance } from "./distance";
import { DEFAULT_RADIUS_KM, RADII_KM } from "./radius";

import { Notice } from "@/components/Notice";
import { ScopePill } from "@/components/ScopePill";
import { ScreenBody } from "@/components/ScreenBody";
import { SelectPill } from "@/components/SelectPill";
import type { ListingFilters } from "@/hooks/listings";
import { useCurrentPosition, usePositionRequest } from "@/hooks/position";

const RADIUS_OPTIONS = RADII_KM.map((value) => ({ value, label: formatDistance(value) }));

export function DirectorySection(): ReactNode {
  const isFocused = useIsFocused();
  const city = useChosenCity();
  const [filters, setFilters] = useState<ListingFilters>({ radiusKm: DEFAULT_RADIUS_KM });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const position = useCurrentPosition({ isEnabled: isFocused && city === null });
  const { requestPosition, isRequesting } = usePositionRequest(() => setChosenCity(null));
  const origin = city ?? position?.coordinates;

  const listingBrowser = (
    <>
      <YStack gap={2} paddingHorizontal="$screen" paddingBottom={2}>
        <XStack gap={6}>
          <ScopePill
            label="Location"
            icon={city ? "location" : "locate"}
            value={isRequesting ? "Finding you…" : (city?.name ?? "Near you")}
            onPress={() => setIsSheetOpen(true)}
          />
          <View flexShrink={0}>
            <SelectPill
              label="Radius"
              sheetTitle="Search within"
              options={RADIUS_OPTIONS}
              value={filters.radiusKm}
              onChange={(radiusKm) => setFilters({ ...filters, radiusKm })}
            />
          </View>
        </XStack>
        <TypeChips type={filters.type} onChange={(type) => setFilters({ ...filters, type })} />
      </YStack>
      {origin ? (
        <ListingList
          // Another city starts again from the nearest listing.
          key={JSON.stringify(city)}
          origin={origin}
          filters={filters}
          onChangeFilters={setFilters}
        />
      ) : (
        <ScreenBody>
          <Notice icon="locate" message="Finding your location…" />
          <ListingSkeleton />
        </ScreenBody>
      )}
    </>
  );

  return (
    <>
      {!origin && position?.failure ? (
        <CityPrompt
          failure={position.failure}
          isLocating={isRequesting}
          onSelectCity={setChosenCity}
          onLocate={requestPosition}
        />
      ) : (
        listingBrowser
      )}
      {/* Outside the branches, because the position can time out while the user types in it. */}
      <OriginSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelectCity={setChosenCity}
        onLocate={requestPosition}
      />
    </>
  );
}
