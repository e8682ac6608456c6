import { listItemFacts } from "./itemFacts";

import { buildItem } from "@/dev/api/collection";

it.each([
  [{ price: "12.50", currency: "GBP" }, "£12.50"],
  [{ price: "0.00", currency: "EUR" }, "€0.00"],
  [{ price: "1200.00", currency: "" }, "1,200.00"],
  [{ weightGrams: "412.500" }, "412.5 g"],
  [{ acquiredOn: "2026-03-01" }, "1 March 2026"],
])("shows %j as %j", (fields, expectedValue) => {
  const facts = listItemFacts(buildItem(fields), undefined);

  expect(facts.map(({ value }) => value)).toContain(expectedValue);
});

it("omits empty fields", () => {
  const facts = listItemFacts(buildItem(), undefined);

  expect(facts.map(({ label }) => label)).toEqual(["Category", "Added"]);
});
