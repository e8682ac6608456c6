import { getItemName } from "./itemNames";

import { buildItem } from "@/dev/api/collection";
import { buildCrystal } from "@/dev/api/crystals";

const amethyst = buildCrystal({ name: "Amethyst" });

it.each([
  ["Gran's cluster", { customName: "Gran's cluster", crystalId: amethyst.id }, amethyst],
  ["Amethyst", { crystalId: amethyst.id }, amethyst],
  ["Beach flint", { customCrystalName: "Beach flint" }, undefined],
  ["Unidentified stone", {}, undefined],
])("names an item %j", (expectedName, fields, crystal) => {
  expect(getItemName(buildItem(fields), crystal)).toBe(expectedName);
});

it("does not call an item unidentified while the guide is loading", () => {
  const item = buildItem({ crystalId: amethyst.id, catalogueNumber: 7 });

  expect(getItemName(item, undefined)).toBe("No. 7");
});
