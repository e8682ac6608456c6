import { type ReactNode, useState } from "react";

import type { City } from "@/api/generated";
import { Button } from "@/components/Button";
import { ScopePill } from "@/components/ScopePill";
import { CitySheet } from "@/components/cities/CitySheet";

interface OriginPickerProps {
  /** Null for the device's position. */
  city: City | null;
  isLocating: boolean;
  onSelectCity: (city: City) => void;
  onLocate: () => void;
}

export function OriginPicker({
  city,
  isLocating,
  onSelectCity,
  onLocate,
}: OriginPickerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectPosition(): void {
    setIsSheetOpen(false);
    onLocate();
  }

  return (
    <>
      <ScopePill
        label="Location"
        icon={city ? "location" : "locate"}
        value={isLocating ? "Finding you…" : (city?.name ?? "Near you")}
        onPress={() => setIsSheetOpen(true)}
      />
      <CitySheet
        title="Search near"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={onSelectCity}
      >
        <Button
          label="Use my location"
          icon="locate"
          variant="secondary"
          onPress={selectPosition}
        />
      </CitySheet>
    </>
  );
}
