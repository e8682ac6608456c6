import type { ReactNode } from "react";

import type { ListingType } from "@/api/generated";
import { Chip } from "@/components/Chip";
import { HorizontalList } from "@/components/HorizontalList";
import { LISTING_TYPE_LABELS } from "@/constants/listingLabels";
import { buildSelectOptions } from "@/utils/buildSelectOptions";

const TYPE_OPTIONS = [
  { value: undefined, label: "All" },
  ...buildSelectOptions(LISTING_TYPE_LABELS),
];

interface TypeChipsProps {
  type: ListingType | undefined;
  onChange: (type: ListingType | undefined) => void;
}

export function TypeChips({ type, onChange }: TypeChipsProps): ReactNode {
  return (
    <HorizontalList>
      {TYPE_OPTIONS.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === type}
          onPress={() => onChange(value === type ? undefined : value)}
        />
      ))}
    </HorizontalList>
  );
}
