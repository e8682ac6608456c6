import { describeHazard, formatConfidence, formatHeadline } from "./resultWording";

import { buildCrystal } from "@/dev/api/crystals";

it.each([
  [0.7, "Jade is a likely match"],
  [0.69, "Jade is a possible match"],
  [0.4, "Jade is a possible match"],
  [0.39, "Jade is our best guess"],
])("words a confidence of %f as %p", (confidence, expectedHeadline) => {
  expect(formatHeadline({ crystalId: null, name: "Jade", confidence })).toBe(expectedHeadline);
});

it("never shows certainty", () => {
  expect(formatConfidence(0.999)).toBe("99%");
});

it("has no warning for a safe crystal", () => {
  expect(describeHazard("Jade", buildCrystal({ toxicityRating: "safe" }))).toBeNull();
});

it.each(["caution", "toxic", "unknown"] as const)("warns about the rating %s", (toxicityRating) => {
  expect(describeHazard("Galena", buildCrystal({ toxicityRating }))).toContain("Galena");
});

it("warns about a stone that the guide lacks", () => {
  expect(describeHazard("Violane", undefined)).toContain("Violane isn't known to be safe");
});
