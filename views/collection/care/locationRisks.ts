import type { Crystal } from "@/api/generated";
import { normaliseSearchText } from "@/utils/search";

// A storage location is free text, so its words are the only clue to its conditions.
const OUTDOOR = /\b(garden|outdoors?|outside|balcony|patio|porch|greenhouse)\b/;
const DAMP =
  /\b(bath|bathroom|bathtub|shower|en ?suite|washroom|sink|aquarium|fish tank|fountain|terrarium|plant pot|laundry|cellar)\b/;
const SUNNY =
  /\b(windows?|windowsills?|sill|conservatory|sun ?room|sunny|skylight|car|dashboard)\b/;
const NEAR_MOUTHS =
  /\b(kitchen|dining|pantry|nursery|playroom|kids?|childs?|childrens?|babys?|pocket|pillow)\b/;

/** Says why `storageLocation` sounds wrong for the crystal. An empty result proves nothing. */
export function listLocationRisks(crystal: Crystal, storageLocation: string): string[] {
  const location = normaliseSearchText(storageLocation);
  const isOutdoor = OUTDOOR.test(location);
  const risks: string[] = [];

  if (crystal.toxicityRating === "toxic" && NEAR_MOUTHS.test(location)) {
    risks.push("Keep it away from food, skin and children.");
  }
  if (crystal.waterRating === "avoid" && (isOutdoor || DAMP.test(location))) {
    risks.push("Damp can damage it here.");
  }
  if (
    ["caution", "avoid"].includes(crystal.sunlightRating) &&
    (isOutdoor || SUNNY.test(location))
  ) {
    risks.push("Sunlight can spoil it here.");
  }
  return risks;
}
