import { findMatchingAlias } from "./guideSearch";

import { buildCrystal } from "@/dev/api/crystals";

const pyrite = buildCrystal({ name: "Pyrite", aliases: ["Iron pyrites", "Fool's gold"] });

it("returns the alias that matched", () => {
  expect(findMatchingAlias(pyrite, "fools")).toBe("Fool's gold");
});

it.each(["pyrite", "pyrote", ""])("returns no alias when the name matches %j", (searchText) => {
  expect(findMatchingAlias(pyrite, searchText)).toBeUndefined();
});
