import { pickChangedFields } from "./pickChangedFields";

import { buildItem } from "@/dev/api/collection";

it("ignores values that the form only formats differently", () => {
  const item = buildItem({ weightGrams: "42.500", source: null, price: null });

  expect(pickChangedFields({ weightGrams: "42.5", source: "", price: null }, item, [])).toEqual({});
});

it("includes both crystal fields when one has changed", () => {
  const body = { crystalId: null, customCrystalName: "Beach flint" };

  expect(pickChangedFields(body, buildItem(), [])).toEqual(body);
});

it("includes a field that was reverted after an earlier attempt", () => {
  const body = { notes: "Original" };

  expect(pickChangedFields(body, buildItem(body), [{ notes: "Edited" }])).toEqual(body);
});
