import { listLocationRisks } from "./locationRisks";

import type { CollectionItem, Crystal } from "@/api/generated";
import type { CrystalsById } from "@/hooks/crystals";
import { type CareNote, getCareWarnings } from "@/utils/careNotes";
import { normaliseSearchText } from "@/utils/search";

const UNKNOWN_CARE: CareNote = { topic: "toxicity", rating: "unknown", label: "Care unknown" };

export type CareFilter = "water" | "sunlight" | "toxicity" | "unknown";

export interface CareEntry {
  item: CollectionItem;
  crystal: Crystal | undefined;
  warnings: CareNote[];
  risks: string[];
}

export interface CareGroup {
  /** Empty for stones without a storage location. */
  location: string;
  entries: CareEntry[];
  atRiskCount: number;
}

function buildCareEntry(item: CollectionItem, crystal: Crystal | undefined): CareEntry {
  if (!crystal) return { item, crystal, warnings: [UNKNOWN_CARE], risks: [] };

  const warnings = getCareWarnings(crystal).filter(({ topic }) => topic !== "scratching");
  return { item, crystal, warnings, risks: listLocationRisks(crystal, item.storageLocation) };
}

/** Leaves out only the stones that are known to be safe in water, in light and to handle. */
export function listCareEntries(items: CollectionItem[], crystalsById: CrystalsById): CareEntry[] {
  return items
    .map((item) => buildCareEntry(item, crystalsById.get(item.crystalId)))
    .filter(({ warnings }) => warnings.length > 0);
}

function matchesFilter({ topic, rating }: CareNote, filter: CareFilter): boolean {
  if (rating === "unknown") return filter === "unknown";
  // A stone that survives a quick rinse need not stay dry.
  return topic === filter && (topic !== "water" || rating === "avoid");
}

export function filterCareEntries(entries: CareEntry[], filter: CareFilter | null): CareEntry[] {
  if (filter === null) return entries;
  return entries.filter(({ warnings }) => warnings.some((note) => matchesFilter(note, filter)));
}

/** Locations with items at risk come first, and items without a location last. */
function compareGroups(first: CareGroup, second: CareGroup): number {
  return (
    second.atRiskCount - first.atRiskCount ||
    Number(first.location === "") - Number(second.location === "") ||
    first.location.localeCompare(second.location)
  );
}

export function groupByLocation(entries: CareEntry[]): CareGroup[] {
  const groups = new Map<string, CareGroup>();
  const sortedEntries = [...entries].sort(
    (first, second) => second.risks.length - first.risks.length,
  );

  for (const entry of sortedEntries) {
    const location = entry.item.storageLocation;
    const key = normaliseSearchText(location);
    const group = groups.get(key) ?? { location, entries: [], atRiskCount: 0 };
    group.entries.push(entry);
    if (entry.risks.length > 0) group.atRiskCount += 1;
    groups.set(key, group);
  }
  return [...groups.values()].sort(compareGroups);
}
