import type { Crystal } from "@/api/generated";
import { createNameSearch } from "@/utils/search";

function getCrystalNames(crystal: Crystal): string[] {
  return [crystal.name, ...crystal.aliases];
}

export function createCrystalSearch(
  crystals: readonly Crystal[],
): (searchText: string) => readonly Crystal[] {
  return createNameSearch(crystals, getCrystalNames);
}

/** The alias that explains why `searchText` found the crystal, when its own name does not. */
export function findMatchingAlias(crystal: Crystal, searchText: string): string | undefined {
  const matchingNames = createNameSearch(getCrystalNames(crystal), (name) => [name])(searchText);
  return matchingNames.includes(crystal.name) ? undefined : matchingNames[0];
}
