import { createItemSearch } from "./itemSearch";

import { buildItem } from "@/dev/api/collection";
import { buildCrystal } from "@/dev/api/crystals";

const pyrite = buildCrystal({ name: "Pyrite", aliases: ["Fool's gold"] });
const crystalsById = new Map([[pyrite.id, pyrite]]);

it.each([
  ["SPARK", { customName: "Sparkle" }],
  ["pyri", { customName: "Sparkle", crystalId: pyrite.id }],
  ["fools gold", { crystalId: pyrite.id }],
  ["flint", { customCrystalName: "Beach flint" }],
  ["piano", { notes: "It sat on the piano." }],
  ["calm", { intention: "Calm evenings" }],
  ["shelf", { storageLocation: "Bedroom shelf" }],
  ["priya", { source: "Priya" }],
  ["navajun", { locality: "Navajún" }],
  ["42", { catalogueNumber: 42 }],
])("finds %j in %j", (searchText, fields) => {
  const expectedItem = buildItem(fields);
  const searchItems = createItemSearch([buildItem(), expectedItem], crystalsById, "newest");

  expect(searchItems(searchText)).toEqual([expectedItem]);
});

it("requires every word, each in any field", () => {
  const expectedItem = buildItem({ crystalId: pyrite.id, storageLocation: "Desk" });
  const items = [expectedItem, buildItem({ crystalId: pyrite.id })];

  expect(createItemSearch(items, crystalsById, "newest")("desk pyrite")).toEqual([expectedItem]);
});

it.each([
  ["newest", [4, 3, 2, 1]],
  ["name", [2, 4, 3, 1]],
] as const)("sorts by %s", (sortOrder, expectedNumbers) => {
  const items = [
    buildItem({ catalogueNumber: 1, customName: "Zebra stone" }),
    buildItem({ catalogueNumber: 2, customName: "agate" }),
    buildItem({ catalogueNumber: 3, crystalId: pyrite.id }),
    buildItem({ catalogueNumber: 4, customName: "Étoile" }),
  ];

  const sortedItems = createItemSearch(items, crystalsById, sortOrder)("");

  expect(sortedItems.map((item) => item.catalogueNumber)).toEqual(expectedNumbers);
});
