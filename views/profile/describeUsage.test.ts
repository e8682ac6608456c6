import { describeUsage } from "./describeUsage";

it.each([
  [[], "You joined in January 2027."],
  [["amethyst"], "You've collected 1 stone since January 2027."],
  [["amethyst", null], "You've collected 2 stones since January 2027."],
  [["amethyst", "amethyst", "pyrite"], "You've collected 3 stones of 2 kinds since January 2027."],
])("describes items with crystalIds=%j", (crystalIds, expectedSentence) => {
  const items = crystalIds.map((crystalId) => ({ crystalId }));

  expect(describeUsage(items, "2027-01-09")).toBe(expectedSentence);
});
