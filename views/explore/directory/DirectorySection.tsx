import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { XStack, YStack } from "tamagui";

import { CityPrompt } from "./CityPrompt";
import { ListingList } from "./ListingList";
import { ListingSkeleton } from "./ListingSkeleton";
import { OriginPicker } from "./OriginPicker";
import { RadiusPicker } from "./RadiusPicker";
import { TypeChips } from "./TypeChips";
import { DEFAULT_RADIUS_KM } from "./radius";
import { useChosenCity } from "./useChosenCity";

import { Notice } from "@/components/Notice";
import { ScreenBody } from "@/components/ScreenBody";
import type { ListingFilters } from "@/hooks/listings";
import { useCurrentPosition, usePositionRequest } from "@/hooks/position";

export function DirectorySection(): ReactNode {
  const isFocused = useIsFocused();
  const [city, chooseCity] = useChosenCity();
  const [filters, setFilters] = useState<ListingFilters>({ radiusKm: DEFAULT_RADIUS_KM });
  const position = useCurrentPosition({ isEnabled: isFocused && city === null });
  const { requestPosition, isRequesting } = usePositionRequest(() => chooseCity(null));
  const origin = city ?? position?.coordinates;

  if (!origin && position?.failure) {
    return (
      <CityPrompt
        failure={position.failure}
        isLocating={isRequesting}
        onSelectCity={chooseCity}
        onLocate={requestPosition}
      />
    );
  }

  return (
    <>
      <YStack gap={2} paddingHorizontal="$screen" paddingBottom={2}>
        <XStack gap={6}>
          <OriginPicker
            city={city}
            isLocating={isRequesting}
            onSelectCity={chooseCity}
            onLocate={requestPosition}
          />
          <RadiusPicker
            radiusKm={filters.radiusKm}
            onChange={(radiusKm) => setFilters({ ...filters, radiusKm })}
          />
        </XStack>
        <TypeChips type={filters.type} onChange={(type) => setFilters({ ...filters, type })} />
      </YStack>
      {origin ? (
        <ListingList origin={origin} filters={filters} onChangeFilters={setFilters} />
      ) : (
        <ScreenBody>
          <Notice icon="locate" message="Finding your location…" />
          <ListingSkeleton />
        </ScreenBody>
      )}
    </>
  );
}
