import { describeScratchResult } from "./scratchResults";

import { buildCrystal } from "@/dev/api/crystals";

it.each([
  [2.5, "Leaves no mark"],
  [3.5, "May scratch it"],
  [4, "May scratch it"],
  [5.5, "Scratches it"],
])("compares a material of hardness %d with a stone of 3.5–4", (hardness, expectedResult) => {
  const malachite = buildCrystal({ hardnessMin: 3.5, hardnessMax: 4 });

  expect(describeScratchResult(malachite, hardness)).toBe(expectedResult);
});
