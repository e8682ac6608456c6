import { calculateLuma } from "./colours";
import { createPalette } from "./palette";

function createArtwork(colour) {
  return { shape: "tumbled", pattern: "plain", colours: [colour, colour] };
}

it("keeps a mid-tone body colour unchanged", () => {
  expect(createPalette(createArtwork("#7E3FC4"), "light").primary).toBe("#7E3FC4");
});

describe.each(["#FFFFFF", "#000000", "#FFFF00", "#A9ADB5"])("with body colour %s", (colour) => {
  it("has a highlight that is lighter than the body", () => {
    const { highlight, primary } = createPalette(createArtwork(colour), "light");

    expect(calculateLuma(highlight) - calculateLuma(primary)).toBeGreaterThan(0.04);
  });

  it("has a shadow that is darker than the body", () => {
    const { primary, shadow } = createPalette(createArtwork(colour), "light");

    expect(calculateLuma(primary) - calculateLuma(shadow)).toBeGreaterThan(0.04);
  });

  it("has a light backdrop in the light scheme", () => {
    const { backdrop } = createPalette(createArtwork(colour), "light");

    expect(calculateLuma(backdrop)).toBeGreaterThan(0.8);
  });

  it("has a dark backdrop in the dark scheme", () => {
    const { backdrop } = createPalette(createArtwork(colour), "dark");

    expect(calculateLuma(backdrop)).toBeLessThan(0.25);
  });
});
