import type { ReactNode } from "react";

import type { City } from "@/api/generated";
import { Button } from "@/components/Button";
import type { SheetProps } from "@/components/Sheet";
import { CitySheet } from "@/components/cities/CitySheet";

interface OriginSheetProps extends Omit<SheetProps, "title"> {
  onSelectCity: (city: City) => void;
  onLocate: () => void;
}

export function OriginSheet({
  onSelectCity,
  onLocate,
  ...sheetProps
}: OriginSheetProps): ReactNode {
  function selectPosition(): void {
    sheetProps.onClose();
    onLocate();
  }

  return (
    <CitySheet {...sheetProps} title="Search near" onSelect={onSelectCity}>
      <Button label="Use my location" icon="locate" variant="secondary" onPress={selectPosition} />
    </CitySheet>
  );
}
