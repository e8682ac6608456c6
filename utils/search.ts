import { distance as calculateEditDistance } from "fastest-levenshtein";

/** A shorter query is within one edit of too many names. */
const MIN_LENGTH_FOR_ONE_EDIT = 4;
/** Two edits cover a pair of swapped letters. */
const MIN_LENGTH_FOR_TWO_EDITS = 6;

/** Folds case and accents, drops apostrophes and turns other punctuation into spaces. */
export function normaliseSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'‘’]/g, "")
    .replace(/[\s\-–_.,;:/()"“”]+/g, " ")
    .trim()
    .toLowerCase();
}

/** Lower is better: the whole name, its start, the start of a word, then anywhere. */
function rankExactMatch(name: string, query: string): number {
  if (name === query) return 0;
  if (name.startsWith(query)) return 1;
  if (name.includes(` ${query}`)) return 2;
  return name.includes(query) ? 3 : Infinity;
}

/** The fewest edits that turn `query` into text that starts at one of the name's words. */
function rankMisspeltMatch(name: string, query: string): number {
  if (query.length < MIN_LENGTH_FOR_ONE_EDIT) return Infinity;
  const maxEditCount = query.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;

  const editCounts = name.split(" ").flatMap((_word, index, words) => {
    const suffix = words.slice(index).join(" ");
    return [-1, 0, 1].map((lengthDifference) =>
      calculateEditDistance(query, suffix.slice(0, query.length + lengthDifference)),
    );
  });
  const editCount = Math.min(...editCounts);
  return editCount <= maxEditCount ? editCount : Infinity;
}

/**
 * Indexes `items` and returns a search over them, best match first. `getNames` gives an item's
 * name, then its aliases. Misspellings are tried only when nothing matches exactly.
 */
export function createNameSearch<Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly string[],
): (searchText: string) => readonly Item[] {
  const entries = items.map((item) => ({ item, names: getNames(item).map(normaliseSearchText) }));

  function findMatches(rankName: (name: string) => number): Item[] {
    return entries
      .map(({ item, names }) => {
        // The half step puts a match on the name before an equal match on an alias.
        const ranks = names.map((name, index) => rankName(name) + (index === 0 ? 0 : 0.5));
        return { item, rank: Math.min(...ranks) };
      })
      .filter(({ rank }) => rank < Infinity)
      .sort((first, second) => first.rank - second.rank)
      .map(({ item }) => item);
  }

  return (searchText) => {
    const query = normaliseSearchText(searchText);
    if (query === "") return items;

    const matches = findMatches((name) => rankExactMatch(name, query));
    return matches.length > 0 ? matches : findMatches((name) => rankMisspeltMatch(name, query));
  };
}
