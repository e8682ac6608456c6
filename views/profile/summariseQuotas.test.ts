import { summariseItemCount } from "./summariseQuotas";

it("adds no note below the item limit", () => {
  expect(summariseItemCount(24, 25)).toEqual({ value: "24 of 25 used", fraction: 0.96 });
});

it.each([25, 30])("explains the limit with a full bar at itemCount=%i", (itemCount) => {
  expect(summariseItemCount(itemCount, 25)).toEqual({
    value: `${itemCount} of 25 used`,
    fraction: 1,
    note: "You can edit them all, but not add more",
  });
});

it("has no bar without a limit", () => {
  expect(summariseItemCount(30, null)).toEqual({ value: "Unlimited" });
});
