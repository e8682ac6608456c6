import { type ReactNode, useState } from "react";
import { View } from "tamagui";

import { formatDistance } from "./distance";
import { RADII_KM } from "./radius";

import { ScopePill } from "@/components/ScopePill";
import { SelectSheet } from "@/components/SelectSheet";

const RADIUS_OPTIONS = RADII_KM.map((value) => ({ value, label: formatDistance(value) }));

interface RadiusPickerProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function RadiusPicker({ radiusKm, onChange }: RadiusPickerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View flexShrink={0}>
      <ScopePill
        label="Radius"
        value={formatDistance(radiusKm)}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet
        title="Search within"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={RADIUS_OPTIONS}
        selectedValues={[radiusKm]}
        onSelect={onChange}
      />
    </View>
  );
}
