import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { XStack, YStack } from "tamagui";

import { formatCoordinates } from "./coordinatesText";
import { LABELS, type ListingControl } from "./listingContent";

import { Chip } from "@/components/Chip";
import { CitySheet } from "@/components/cities/CitySheet";
import { TextField } from "@/components/form/TextField";
import { usePositionRequest } from "@/hooks/position";
import type { Coordinates } from "@/utils/coordinates";

export function CoordinatesField({ control }: { control: ListingControl }): ReactNode {
  const { onChange } = useController({ control, name: "coordinates" }).field;
  const { requestPosition, isRequesting } = usePositionRequest(setCoordinates, {
    isHighAccuracy: true,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setCoordinates(coordinates: Coordinates): void {
    onChange(formatCoordinates(coordinates));
  }

  return (
    <YStack gap={2}>
      <TextField
        control={control}
        name="coordinates"
        label={LABELS.coordinates}
        placeholder="Paste “lat, lng” from a map"
        hint="Directions lead to this exact point."
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
      <XStack flexWrap="wrap" columnGap={6}>
        <Chip
          label={isRequesting ? "Finding you…" : "Use my location"}
          icon="locate"
          fill="$secondary"
          disabled={isRequesting}
          onPress={requestPosition}
        />
        <Chip
          label="Choose a city"
          icon="business-outline"
          fill="$secondary"
          onPress={() => setIsSheetOpen(true)}
        />
      </XStack>
      <CitySheet
        title="Use a city's centre"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={setCoordinates}
      />
    </YStack>
  );
}
