import { distance as calculateEditDistance } from "fastest-levenshtein";

/** A shorter query is within one edit of too many names. */
const MIN_LENGTH_FOR_ONE_EDIT = 4;
/** Two edits cover a pair of swapped letters. */
const MIN_LENGTH_FOR_TWO_EDITS = 6;

interface NameEntry<Item> {
  item: Item;
  /** A normalised name or alias of `item`. */
  name: string;
  isAlias: boolean;
  /** The index in `name` at which each word starts. */
  wordOffsets: number[];
}

interface Match<Item> {
  entry: NameEntry<Item>;
  rank: number;
}

/** Folds case and accents, drops apostrophes and turns other punctuation into spaces. */
export function normaliseSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'‘’]/g, "")
    .replace(/[\s\-–_.,;:/()"“”]+/g, " ")
    .trim()
    .toLowerCase();
}

/** Lower is better: the whole name, its start, the start of a word, anywhere, then word by word. */
function rankExactMatch(name: string, query: string): number {
  if (name === query) return 0;
  if (name.startsWith(query)) return 1;
  if (name.includes(` ${query}`)) return 2;
  return name.includes(query) ? 3 : 4;
}

/** Whether each of `queryWords` starts a word of the name, in any order. */
function hasAllWords({ name, wordOffsets }: NameEntry<unknown>, queryWords: string[]): boolean {
  return queryWords.every((word) => wordOffsets.some((offset) => name.startsWith(word, offset)));
}

function findExactMatches<Item>(entries: NameEntry<Item>[], query: string): Match<Item>[] {
  const queryWords = query.split(" ");
  return entries
    .filter((entry) => entry.name.includes(query) || hasAllWords(entry, queryWords))
    .map((entry) => ({ entry, rank: rankExactMatch(entry.name, query) }));
}

/** The fewest edits that turn `query` into the start of `text`, or Infinity above `maxEditCount`. */
function countEdits(query: string, text: string, maxEditCount: number): number {
  const sameLengthEditCount = calculateEditDistance(query, text.slice(0, query.length));
  // One letter more or fewer saves at most one edit.
  if (sameLengthEditCount > maxEditCount + 1) return Infinity;

  const editCount = Math.min(
    sameLengthEditCount,
    calculateEditDistance(query, text.slice(0, query.length - 1)),
    calculateEditDistance(query, text.slice(0, query.length + 1)),
  );
  return editCount <= maxEditCount ? editCount : Infinity;
}

function splitEvenly(text: string, partCount: number): string[] {
  const partLength = text.length / partCount;
  return Array.from({ length: partCount }, (_, index) =>
    text.slice(Math.round(index * partLength), Math.round((index + 1) * partLength)),
  );
}

function findMisspeltMatches<Item>(entries: NameEntry<Item>[], query: string): Match<Item>[] {
  if (query.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
  const maxEditCount = query.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  // With more parts than edits, one part is intact. That rules out most names before the slow step.
  const queryParts = splitEvenly(query, maxEditCount + 1);

  return entries
    .filter(({ name }) => queryParts.some((part) => name.includes(part)))
    .map((entry) => {
      const editCounts = entry.wordOffsets.map((offset) =>
        countEdits(query, entry.name.slice(offset), maxEditCount),
      );
      return { entry, rank: Math.min(...editCounts) };
    })
    .filter(({ rank }) => rank < Infinity);
}

function listWordOffsets(name: string): number[] {
  return Array.from(name.matchAll(/\S+/g), (word) => word.index);
}

/** Of two equal matches, a name comes before an alias. */
function compareMatches<Item>(first: Match<Item>, second: Match<Item>): number {
  return first.rank - second.rank || Number(first.entry.isAlias) - Number(second.entry.isAlias);
}

/**
 * Indexes `items` and returns a search over them, best match first. `getNames` gives an item's
 * name, then its aliases. Misspellings are tried only when nothing matches exactly.
 */
export function createNameSearch<Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly string[],
): (searchText: string) => readonly Item[] {
  const entries = items.flatMap((item) =>
    getNames(item)
      .map(normaliseSearchText)
      .map((name, index) => ({
        item,
        name,
        isAlias: index > 0,
        wordOffsets: listWordOffsets(name),
      })),
  );

  return (searchText) => {
    const query = normaliseSearchText(searchText);
    if (query === "") return items;

    const exactMatches = findExactMatches(entries, query);
    const matches = exactMatches.length > 0 ? exactMatches : findMisspeltMatches(entries, query);
    // An item that matches by several names keeps the position of the best one.
    return [...new Set(matches.sort(compareMatches).map(({ entry }) => entry.item))];
  };
}
