import type { Crystal } from "@/api/generated";
import { normaliseSearchText } from "@/utils/search";

/** FlashList takes one flat array, in which a letter is a section header. */
export type GuideListItem = Crystal | string;

export interface GuideSection {
  letter: string;
  headerIndex: number;
}

interface GuideListContent {
  items: readonly GuideListItem[];
  sections: readonly GuideSection[];
}

function getSectionLetter(name: string): string {
  const letter = name.normalize("NFKD").charAt(0).toUpperCase();
  return letter >= "A" && letter <= "Z" ? letter : "#";
}

/** Groups `crystals` under their initials. Search results keep their ranking, with no sections. */
export function buildListContent(
  crystals: readonly Crystal[],
  searchText: string,
): GuideListContent {
  if (normaliseSearchText(searchText) !== "") return { items: crystals, sections: [] };

  const crystalsByLetter = new Map<string, Crystal[]>();
  for (const crystal of crystals) {
    const letter = getSectionLetter(crystal.name);
    const sectionCrystals = crystalsByLetter.get(letter) ?? [];
    sectionCrystals.push(crystal);
    crystalsByLetter.set(letter, sectionCrystals);
  }

  const items: GuideListItem[] = [];
  const sections: GuideSection[] = [];
  for (const letter of [...crystalsByLetter.keys()].sort()) {
    sections.push({ letter, headerIndex: items.length });
    items.push(letter, ...(crystalsByLetter.get(letter) ?? []));
  }
  return { items, sections };
}
