import { buildDirectionsUrl } from "./directions";

it.each([
  ["ios", "https://maps.apple.com/?daddr=42.52263,-70.89511"],
  ["android", "geo:42.52263,-70.89511?q=42.52263,-70.89511(Hive%20%26%20Forge%20Salem)"],
] as const)("builds the map URL for %s", (platform, expectedUrl) => {
  const listing = { name: "Hive & Forge (Salem)", lat: 42.5226332, lng: -70.8951149 };

  expect(buildDirectionsUrl(listing, platform)).toBe(expectedUrl);
});

it("writes a coordinate near zero without an exponent", () => {
  const listing = { name: "Greenwich Gems", lat: 51.48, lng: 1e-7 };

  expect(buildDirectionsUrl(listing, "ios")).toContain("51.48000,0.00000");
});
