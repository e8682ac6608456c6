import { assignField } from "./columnFields";

it("takes a field from the column that had it", () => {
  expect(assignField(["price", "ignored"], 1, "price")).toEqual(["ignored", "price"]);
});

it("lets several columns go to the notes", () => {
  expect(assignField(["notes", "ignored"], 1, "notes")).toEqual(["notes", "notes"]);
});
