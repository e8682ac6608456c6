import { filterCareEntries, groupByLocation, listCareEntries } from "./careGroups";

import type { Crystal } from "@/api/generated";
import { buildItem } from "@/dev/api/collection";
import { buildCrystal } from "@/dev/api/crystals";

function buildEntries(ratings: Partial<Crystal>, locations = ["Desk"]) {
  const crystal = buildCrystal(ratings);
  const items = locations.map((storageLocation) =>
    buildItem({ crystalId: crystal.id, storageLocation }),
  );
  return listCareEntries(items, new Map([[crystal.id, crystal]]));
}

it("leaves out a stone that is known to be safe", () => {
  expect(buildEntries({})).toEqual([]);
});

it("lists a stone without a guide entry as unknown", () => {
  expect(filterCareEntries(listCareEntries([buildItem()], new Map()), "unknown")).toHaveLength(1);
});

it("lists a stone with one unknown rating as unknown", () => {
  expect(filterCareEntries(buildEntries({ toxicityRating: "unknown" }), "unknown")).toHaveLength(1);
});

it.each([
  [{ waterRating: "avoid" }, "Bathroom shelf", 1],
  [{ sunlightRating: "caution" }, "Bedroom window-sill", 1],
  [{ toxicityRating: "toxic" }, "Kids’ room", 1],
  [{ waterRating: "avoid", sunlightRating: "avoid" }, "Garden", 2],
  [{ sunlightRating: "avoid" }, "Cardboard box", 0],
  [{ waterRating: "avoid" }, "Windowsill", 0],
] as const)("finds for %j in %s a risk count of %i", (ratings, location, expectedCount) => {
  expect(buildEntries(ratings, [location])[0]?.risks).toHaveLength(expectedCount);
});

it("sorts locations with items at risk first, and the empty location last", () => {
  const groups = groupByLocation(
    buildEntries({ waterRating: "avoid" }, ["", "Desk", "Shower", "Altar"]),
  );

  expect(groups.map(({ location }) => location)).toEqual(["Shower", "Altar", "Desk", ""]);
});

it("groups locations case-insensitively", () => {
  expect(groupByLocation(buildEntries({ waterRating: "avoid" }, ["Desk", "desk"]))).toHaveLength(1);
});
