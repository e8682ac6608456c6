import { countOptionMatches, filterCrystals, NO_FILTERS } from "./guideFilters";

import { buildCrystal } from "@/dev/api/crystals";

const CRYSTALS = [
  buildCrystal({ name: "Amethyst", intentionTags: ["sleep"], zodiacSigns: ["pisces"] }),
  buildCrystal({
    name: "Cinnabar",
    colours: ["red"],
    hardnessMin: 2,
    hardnessMax: 2.5,
    toxicityRating: "toxic",
    identifiable: false,
  }),
  buildCrystal({
    name: "Kyanite",
    colours: ["blue", "green"],
    chakraTags: ["throat"],
    hardnessMin: 4.5,
    hardnessMax: 7,
    waterRating: "unknown",
  }),
];

function filterNames(filters) {
  return filterCrystals(CRYSTALS, { ...NO_FILTERS, ...filters }).map((crystal) => crystal.name);
}

describe("filterCrystals", () => {
  it.each([
    [{}, ["Amethyst", "Cinnabar", "Kyanite"]],
    [{ colour: ["green"] }, ["Kyanite"]],
    [{ chakra: ["throat"] }, ["Kyanite"]],
    [{ intention: ["sleep"] }, ["Amethyst"]],
    [{ zodiac: ["pisces"] }, ["Amethyst"]],
    [{ hardness: ["very_soft"] }, ["Cinnabar"]],
    [{ care: ["toxicity_toxic"] }, ["Cinnabar"]],
    [{ isIdentifiable: true }, ["Amethyst", "Kyanite"]],
  ])("applies %j", (filters, expectedNames) => {
    expect(filterNames(filters)).toEqual(expectedNames);
  });

  it("matches any of the selected colours", () => {
    expect(filterNames({ colour: ["red", "blue"] })).toEqual(["Cinnabar", "Kyanite"]);
  });

  it("requires a match in every facet", () => {
    expect(filterNames({ colour: ["red", "blue"], hardness: ["hard"] })).toEqual(["Kyanite"]);
  });

  it("requires all of the selected care ratings", () => {
    expect(filterNames({ care: ["toxicity_safe", "water_safe"] })).toEqual(["Amethyst"]);
  });

  it("does not list an unknown rating as safe", () => {
    expect(filterNames({ care: ["water_safe"] })).toEqual(["Amethyst", "Cinnabar"]);
  });

  it.each([
    ["soft", false],
    ["medium", true],
    ["hard", true],
    ["very_hard", false],
  ])("matches hardness 4.5–7 to the band %s only if they overlap", (band, expectedMatch) => {
    expect(filterNames({ hardness: [band] }).includes("Kyanite")).toBe(expectedMatch);
  });
});

describe("countOptionMatches", () => {
  it("counts within the other facets' selections", () => {
    const filters = { ...NO_FILTERS, colour: ["blue"] };

    expect(countOptionMatches(CRYSTALS, filters, "hardness", "hard")).toBe(1);
  });

  it("ignores the alternatives selected in the same facet", () => {
    const filters = { ...NO_FILTERS, hardness: ["very_soft"] };

    expect(countOptionMatches(CRYSTALS, filters, "hardness", "hard")).toBe(2);
  });

  it("counts a care rating together with those already selected", () => {
    const filters = { ...NO_FILTERS, care: ["toxicity_safe"] };

    expect(countOptionMatches(CRYSTALS, filters, "care", "water_safe")).toBe(1);
  });
});
