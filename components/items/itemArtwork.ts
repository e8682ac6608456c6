import type { CollectionItem, Crystal } from "@/api/generated";
import type { NamedArtwork } from "@/utils/artwork/types";

const PEBBLE_ARTWORK: NamedArtwork["artwork"] = {
  shape: "tumbled",
  pattern: "cloudy",
  colours: ["#9C968F", "#DDD8D1"],
};

/** A drawing, never a guide photo, which would pass for a photo of the user's own stone. */
export function getItemArtwork(item: CollectionItem, crystal: Crystal | undefined): NamedArtwork {
  if (crystal) return { name: crystal.name, artwork: crystal.artwork };
  // The name seeds the outline, so each item gets a pebble of its own.
  return { name: item.id, artwork: PEBBLE_ARTWORK };
}
