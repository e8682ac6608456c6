import type { Crystal } from "@/api/generated";
import { COLOUR_SWATCHES } from "@/constants/colourSwatches";
import {
  CHAKRA_LABELS,
  COLOUR_LABELS,
  INTENTION_LABELS,
  SUNLIGHT_RATING_LABELS,
  TOXICITY_RATING_LABELS,
  WATER_RATING_LABELS,
  ZODIAC_SIGN_LABELS,
} from "@/constants/crystalLabels";
import type { Artwork } from "@/utils/artwork/types";
import { buildSelectOptions } from "@/utils/buildSelectOptions";

export const FACET_NAMES = ["colour", "chakra", "intention", "zodiac", "hardness", "care"] as const;

export type FacetName = (typeof FACET_NAMES)[number];

/** The selected values of each facet. A crystal must match every facet that has any. */
export type GuideFilters = Record<FacetName, readonly string[]> & { isIdentifiable: boolean };

export interface FacetOption {
  value: string;
  label: string;
  hint?: string;
  artwork?: Artwork;
}

interface Facet {
  title: string;
  options: readonly FacetOption[];
  getValues: (crystal: Crystal) => readonly string[];
  /** Whether a crystal needs all of the selected values. By default any one is enough. */
  requiresAllValues?: boolean;
}

/** Ranges of Mohs hardness, from `min` up to but excluding `limit`. */
const HARDNESS_BANDS = [
  {
    value: "very_soft",
    label: "Very soft",
    hint: "1–2.5, a fingernail marks it",
    min: 0,
    limit: 3,
  },
  { value: "soft", label: "Soft", hint: "3–4, a knife marks it", min: 3, limit: 4.5 },
  { value: "medium", label: "Medium", hint: "4.5–5.5, close to glass", min: 4.5, limit: 6 },
  { value: "hard", label: "Hard", hint: "6–7, scratches glass", min: 6, limit: 7.5 },
  { value: "very_hard", label: "Very hard", hint: "7.5–10, scratches quartz", min: 7.5, limit: 11 },
];

export const FACETS: Record<FacetName, Facet> = {
  colour: {
    title: "Colour",
    options: buildSelectOptions(COLOUR_LABELS).map((option) => ({
      ...option,
      artwork: { shape: "tumbled", pattern: "cloudy", colours: COLOUR_SWATCHES[option.value] },
    })),
    getValues: (crystal) => crystal.colours,
  },
  chakra: {
    title: "Chakra",
    options: buildSelectOptions(CHAKRA_LABELS),
    getValues: (crystal) => crystal.chakraTags,
  },
  intention: {
    title: "Intention",
    options: buildSelectOptions(INTENTION_LABELS),
    getValues: (crystal) => crystal.intentionTags,
  },
  zodiac: {
    title: "Zodiac sign",
    options: buildSelectOptions(ZODIAC_SIGN_LABELS),
    getValues: (crystal) => crystal.zodiacSigns,
  },
  hardness: {
    title: "Hardness",
    options: HARDNESS_BANDS,
    getValues: ({ hardnessMin, hardnessMax }) =>
      HARDNESS_BANDS.filter(({ min, limit }) => hardnessMax >= min && hardnessMin < limit).map(
        (band) => band.value,
      ),
  },
  care: {
    title: "Care",
    options: [
      { value: "toxicity_safe", label: TOXICITY_RATING_LABELS.safe },
      { value: "water_safe", label: WATER_RATING_LABELS.safe },
      { value: "sunlight_safe", label: SUNLIGHT_RATING_LABELS.safe },
      { value: "toxicity_toxic", label: TOXICITY_RATING_LABELS.toxic },
      { value: "toxicity_caution", label: TOXICITY_RATING_LABELS.caution },
      { value: "water_avoid", label: WATER_RATING_LABELS.avoid },
      { value: "water_caution", label: WATER_RATING_LABELS.caution },
      { value: "sunlight_avoid", label: SUNLIGHT_RATING_LABELS.avoid },
      { value: "sunlight_caution", label: SUNLIGHT_RATING_LABELS.caution },
    ],
    getValues: (crystal) => [
      `toxicity_${crystal.toxicityRating}`,
      `water_${crystal.waterRating}`,
      `sunlight_${crystal.sunlightRating}`,
    ],
    // "Safe to handle" with "Safe to wash" must not list a toxic stone that can be washed.
    requiresAllValues: true,
  },
};

export const NO_FILTERS: GuideFilters = {
  colour: [],
  chakra: [],
  intention: [],
  zodiac: [],
  hardness: [],
  care: [],
  isIdentifiable: false,
};

export function getActiveFacetNames(filters: GuideFilters): FacetName[] {
  return FACET_NAMES.filter((name) => filters[name].length > 0);
}

export function hasActiveFilters(filters: GuideFilters): boolean {
  return filters.isIdentifiable || getActiveFacetNames(filters).length > 0;
}

function matchesFacet(crystal: Crystal, facet: Facet, selectedValues: readonly string[]): boolean {
  const values = facet.getValues(crystal);
  return facet.requiresAllValues
    ? selectedValues.every((value) => values.includes(value))
    : selectedValues.some((value) => values.includes(value));
}

export function filterCrystals(crystals: readonly Crystal[], filters: GuideFilters): Crystal[] {
  const facetNames = getActiveFacetNames(filters);
  return crystals.filter(
    (crystal) =>
      (crystal.identifiable || !filters.isIdentifiable) &&
      facetNames.every((name) => matchesFacet(crystal, FACETS[name], filters[name])),
  );
}

/** How many crystals have `value`, among those that the rest of `filters` allows. */
export function countOptionMatches(
  crystals: readonly Crystal[],
  filters: GuideFilters,
  facetName: FacetName,
  value: string,
): number {
  const values = FACETS[facetName].requiresAllValues ? [...filters[facetName], value] : [value];
  return filterCrystals(crystals, { ...filters, [facetName]: values }).length;
}
