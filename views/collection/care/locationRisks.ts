import type { Crystal } from "@/api/generated";
import { normaliseSearchText } from "@/utils/search";

// A storage location is free text, so its conditions are inferred from keywords.
const OUTDOOR_LOCATION_PATTERN = /\b(garden|outdoors?|outside|balcony|patio|porch|greenhouse)\b/;
const DAMP_LOCATION_PATTERN =
  /\b(bath|bathroom|bathtub|shower|en ?suite|washroom|sink|aquarium|fish tank|fountain|terrarium|plant pot|laundry|cellar)\b/;
const SUNNY_LOCATION_PATTERN =
  /\b(windows?|windowsills?|sill|conservatory|sun ?room|sunny|skylight|car|dashboard)\b/;
const INGESTION_RISK_PATTERN =
  /\b(kitchen|dining|pantry|nursery|playroom|kids?|childs?|childrens?|babys?|pocket|pillow)\b/;

/** Returns a message for each risk that `storageLocation` suggests. None does not mean safe. */
export function listLocationRisks(crystal: Crystal, storageLocation: string): string[] {
  const location = normaliseSearchText(storageLocation);
  const isOutdoor = OUTDOOR_LOCATION_PATTERN.test(location);
  const risks: string[] = [];

  if (crystal.toxicityRating === "toxic" && INGESTION_RISK_PATTERN.test(location)) {
    risks.push("Keep it away from food, skin and children.");
  }
  if (crystal.waterRating === "avoid" && (isOutdoor || DAMP_LOCATION_PATTERN.test(location))) {
    risks.push("Damp can damage it here.");
  }
  if (
    ["caution", "avoid"].includes(crystal.sunlightRating) &&
    (isOutdoor || SUNNY_LOCATION_PATTERN.test(location))
  ) {
    risks.push("Sunlight can spoil it here.");
  }
  return risks;
}
