import type { Crystal, Vendor } from "@/api/generated";
import type { CrystalsById } from "@/hooks/crystals";

/** Leaves out crystals that are newer than the device's copy of the guide. */
export function getLinkedCrystals(vendor: Vendor, crystalsById: CrystalsById): Crystal[] {
  return vendor.crystalIds.flatMap((crystalId) => crystalsById.get(crystalId) ?? []);
}
