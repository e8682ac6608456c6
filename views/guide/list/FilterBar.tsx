import { type ReactNode, useState } from "react";

import { FacetOptions, type FilterProps } from "./FacetOptions";
import { FACET_NAMES, type FacetName, FACETS, getActiveFacetNames } from "./guideFilters";

import { Chip } from "@/components/Chip";
import { HorizontalList } from "@/components/HorizontalList";
import { Sheet } from "@/components/Sheet";

/** Formats "Colour", "Colour: Green" or "Colour: Green +2". */
function formatFacetLabel(facetName: FacetName, selectedValues: readonly string[]): string {
  const { title, options } = FACETS[facetName];
  const firstOption = options.find(({ value }) => value === selectedValues[0]);
  if (!firstOption) return title;

  const label = `${title}: ${firstOption.label}`;
  return selectedValues.length > 1 ? `${label} +${selectedValues.length - 1}` : label;
}

interface FilterBarProps extends FilterProps {
  disabled: boolean;
}

export function FilterBar({ crystals, filters, disabled, onChange }: FilterBarProps): ReactNode {
  // The facet outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [sheetFacetName, setSheetFacetName] = useState<FacetName>("colour");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Active facets come first, and the list's key scrolls it back to them.
  const facetNames = [...new Set([...getActiveFacetNames(filters), ...FACET_NAMES])];

  function openSheet(facetName: FacetName): void {
    setSheetFacetName(facetName);
    setIsSheetOpen(true);
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      <HorizontalList key={facetNames.join()}>
        {facetNames.map((facetName) => (
          <Chip
            key={facetName}
            label={formatFacetLabel(facetName, filters[facetName])}
            trailingIcon="chevron-down"
            fill={filters[facetName].length > 0 ? "$selectedBackground" : "$accentSubtle"}
            disabled={disabled}
            onPress={() => openSheet(facetName)}
          />
        ))}
        <Chip
          label="Identifiable by photo"
          icon="aperture"
          fill="$accentSubtle"
          isSelected={filters.isIdentifiable}
          disabled={disabled}
          onPress={() => onChange({ ...filters, isIdentifiable: !filters.isIdentifiable })}
        />
      </HorizontalList>
      <Sheet isTall title={FACETS[sheetFacetName].title} isOpen={isSheetOpen} onClose={closeSheet}>
        <FacetOptions
          facetName={sheetFacetName}
          crystals={crystals}
          filters={filters}
          onChange={onChange}
          onDone={closeSheet}
        />
      </Sheet>
    </>
  );
}
