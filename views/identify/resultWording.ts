import type { Candidate, Crystal } from "@/api/generated";
import { describeUnknownHazard } from "@/utils/careNotes";

/** The model is evaluated at this confidence, so only from here does a result say "likely". */
const LIKELY_CONFIDENCE = 0.7;
const POSSIBLE_CONFIDENCE = 0.4;
/** A photo is never proof, so no result shows 100%. */
const MAX_SHOWN_PERCENT = 99;

export function formatConfidence(confidence: number): string {
  return `${Math.min(Math.round(confidence * 100), MAX_SHOWN_PERCENT)}%`;
}

export function formatHeadline(topCandidate: Candidate | undefined): string {
  if (!topCandidate) return "We couldn't recognise this stone";

  const { name, confidence } = topCandidate;
  if (confidence >= LIKELY_CONFIDENCE) return `${name} is a likely match`;
  if (confidence >= POSSIBLE_CONFIDENCE) return `${name} is a possible match`;
  return `${name} is our best guess`;
}

/** Returns null only for a stone that the guide knows to be safe. */
export function describeHazard(name: string, crystal: Crystal | undefined): string | null {
  switch (crystal?.toxicityRating) {
    case "safe":
      return null;
    case "toxic":
      return `${name} is toxic. ${crystal.toxicityNote}`;
    case "caution":
      return `${name} needs careful handling. ${crystal.toxicityNote}`;
    default:
      return describeUnknownHazard(name);
  }
}
