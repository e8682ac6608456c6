import type { ReactNode } from "react";

import {
  countOptionMatches,
  type FacetName,
  type FacetOption,
  FACETS,
  filterCrystals,
  type GuideFilters,
} from "./guideFilters";

import type { Crystal } from "@/api/generated";
import { Button } from "@/components/Button";
import { CrystalArtwork } from "@/components/CrystalArtwork";
import { OptionList, type SelectOption } from "@/components/OptionList";
import { ScreenFooter } from "@/components/ScreenFooter";
import { formatCount } from "@/utils/formatCount";
import { toggleValue } from "@/utils/toggleValue";

export interface FilterProps {
  /** The crystals that `filters` narrows down, from which each option is counted. */
  crystals: readonly Crystal[];
  filters: GuideFilters;
  onChange: (filters: GuideFilters) => void;
}

interface FacetOptionsProps extends FilterProps {
  facetName: FacetName;
  onDone: () => void;
}

/** The content of a filter sheet. */
export function FacetOptions({
  facetName,
  crystals,
  filters,
  onChange,
  onDone,
}: FacetOptionsProps): ReactNode {
  const selectedValues = filters[facetName];
  const resultCount = filterCrystals(crystals, filters).length;

  function buildOption({ value, label, hint, artwork }: FacetOption): SelectOption<string> {
    const count = formatCount(countOptionMatches(crystals, filters, facetName, value), "crystal");
    return {
      value,
      label,
      description: hint ? `${count} · ${hint}` : count,
      thumbnail: artwork && <CrystalArtwork name={label} artwork={artwork} />,
    };
  }

  function selectValues(values: string[]): void {
    onChange({ ...filters, [facetName]: values });
  }

  return (
    <>
      <OptionList
        options={FACETS[facetName].options.map(buildOption)}
        selectedValues={selectedValues}
        onSelect={(value) => selectValues(toggleValue(selectedValues, value))}
      />
      <ScreenFooter flexDirection="row" marginTop="auto" paddingBottom={4}>
        <Button
          label="Clear"
          variant="neutral"
          disabled={selectedValues.length === 0}
          onPress={() => selectValues([])}
        />
        <Button label={`Show ${formatCount(resultCount, "crystal")}`} flex={1} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
