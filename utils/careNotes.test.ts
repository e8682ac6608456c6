import { getCareNotes, getCareWarnings } from "./careNotes";

import { buildCrystal } from "@/dev/api/crystals";

function getLabels(notes) {
  return notes.map((note) => note.label);
}

it("has no warnings for a hard stone that is known to be safe", () => {
  expect(getCareWarnings(buildCrystal())).toEqual([]);
});

it.each([
  [{ toxicityRating: "toxic" }, "Toxic"],
  [{ toxicityRating: "caution" }, "Handle with care"],
  [{ waterRating: "avoid" }, "Keep dry"],
  [{ sunlightRating: "caution" }, "Limit sunlight"],
  [{ hardnessMin: 4.5 }, "Scratches easily"],
])("warns about %j", (fields, expectedLabel) => {
  expect(getLabels(getCareWarnings(buildCrystal(fields)))).toEqual([expectedLabel]);
});

it.each([
  ["toxicityRating", "Toxicity unknown"],
  ["waterRating", "Effect of water unknown"],
  ["sunlightRating", "Effect of light unknown"],
])("never treats an unknown %s as safe", (fieldName, expectedLabel) => {
  const crystal = buildCrystal({ [fieldName]: "unknown" });

  expect(getLabels(getCareWarnings(crystal))).toEqual([expectedLabel]);
});

it("includes safe ratings in the notes", () => {
  const expectedLabels = ["Safe to handle", "Safe to wash", "Fine in sunlight"];

  expect(getLabels(getCareNotes(buildCrystal()))).toEqual(expectedLabels);
});
