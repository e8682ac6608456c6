import { createNameSearch } from "./search";

const search = createNameSearch(
  [
    ["Agate"],
    ["Amethyst"],
    ["Blue lace agate"],
    ["Haüyne"],
    ["Hiddenite", "Green spodumene"],
    ["Green jasper"],
    ["Pyrite", "Fool's gold"],
    ["Pyrope"],
    ["Tiger's eye"],
  ],
  (names) => names,
);

function findNames(searchText) {
  return search(searchText).map(([name]) => name);
}

it.each([
  ["case", "AMETHYST", "Amethyst"],
  ["accents", "hauyne", "Haüyne"],
  ["a missing apostrophe", "tigers eye", "Tiger's eye"],
  ["a curly apostrophe", "tiger’s", "Tiger's eye"],
  ["word order", "jasper green", "Green jasper"],
  ["a missing word", "blue agate", "Blue lace agate"],
  ["a wrong letter", "amethist", "Amethyst"],
  ["a missing letter", "amthyst", "Amethyst"],
  ["swapped letters", "amehtyst", "Amethyst"],
])("ignores %s", (_difference, searchText, expectedName) => {
  expect(findNames(searchText)).toEqual([expectedName]);
});

it("finds an item by its alias", () => {
  expect(findNames("fools gold")).toEqual(["Pyrite"]);
});

it("ranks the whole name before a later word", () => {
  expect(findNames("agate")).toEqual(["Agate", "Blue lace agate"]);
});

it("ranks a name before an alias", () => {
  expect(findNames("green")).toEqual(["Green jasper", "Hiddenite"]);
});

it("omits misspelt matches when there is an exact one", () => {
  expect(findNames("pyri")).toEqual(["Pyrite"]);
});

it("returns every item for blank text", () => {
  expect(findNames("  ")).toHaveLength(9);
});

it("returns nothing for unrelated text", () => {
  expect(findNames("teapot")).toEqual([]);
});
