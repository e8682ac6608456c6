import type { CareRating, Crystal, ToxicityRating } from "@/api/generated";
import {
  SUNLIGHT_RATING_LABELS,
  TOXICITY_RATING_LABELS,
  WATER_RATING_LABELS,
} from "@/constants/crystalLabels";

/** Keys, coins and most other stones scratch anything below this Mohs hardness. */
const MIN_SCRATCH_RESISTANT_HARDNESS = 5;

export interface CareNote {
  topic: "toxicity" | "water" | "sunlight" | "scratching";
  rating: CareRating | ToxicityRating;
  label: string;
}

/** Every rating of the crystal, safe ones included. Harm to people comes first. */
export function getCareNotes(crystal: Crystal): CareNote[] {
  const { toxicityRating, waterRating, sunlightRating } = crystal;
  const notes: CareNote[] = [
    { topic: "toxicity", rating: toxicityRating, label: TOXICITY_RATING_LABELS[toxicityRating] },
    { topic: "water", rating: waterRating, label: WATER_RATING_LABELS[waterRating] },
    { topic: "sunlight", rating: sunlightRating, label: SUNLIGHT_RATING_LABELS[sunlightRating] },
  ];
  if (crystal.hardnessMin < MIN_SCRATCH_RESISTANT_HARDNESS) {
    notes.push({ topic: "scratching", rating: "caution", label: "Scratches easily" });
  }
  return notes;
}

/** An unknown rating is a warning, so an empty result means that the crystal is known to be safe. */
export function getCareWarnings(crystal: Crystal): CareNote[] {
  return getCareNotes(crystal).filter((note) => note.rating !== "safe");
}

export function describeUnknownHazard(crystalName: string): string {
  return `${crystalName} isn't known to be safe. Avoid its dust and wash your hands.`;
}
