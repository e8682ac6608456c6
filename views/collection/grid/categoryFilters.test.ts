import { buildCategoryFilters } from "./categoryFilters";

import { buildCategory, buildItem } from "@/dev/api/collection";

const quartz = buildCategory({ name: "Quartz" });

it.each([
  ["no", [quartz.id], ["All", "Quartz"]],
  ["some", [quartz.id, null], ["All", "Quartz", "Uncategorised"]],
  ["all", [null], ["All", "Quartz"]],
])(
  "lists the filters when %s items are uncategorised",
  (_quantity, categoryIds, expectedLabels) => {
    const items = categoryIds.map((categoryId) => buildItem({ categoryId }));

    expect(buildCategoryFilters([quartz], items).map(({ label }) => label)).toEqual(expectedLabels);
  },
);
