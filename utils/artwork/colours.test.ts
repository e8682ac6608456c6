import { calculateLuma, darkenColour, lightenColour, mixColours } from "./colours";

it.each([
  [0, "#ff0004"],
  [0.5, "#808006"],
  [1, "#00ff08"],
])("mixes two colours at ratio %d into %s", (ratio, expectedColour) => {
  expect(mixColours("#FF0004", "#00FF08", ratio)).toBe(expectedColour);
});

it.each(["#ffffff", "#7e3fc4"])("lowers the luma when it darkens %s", (colour) => {
  expect(calculateLuma(darkenColour(colour, 0.5))).toBeLessThan(calculateLuma(colour));
});

it.each(["#000000", "#7e3fc4"])("raises the luma when it lightens %s", (colour) => {
  expect(calculateLuma(lightenColour(colour, 0.5))).toBeGreaterThan(calculateLuma(colour));
});
