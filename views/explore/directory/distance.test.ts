import { calculateBearing, formatBearing, formatDistance } from "./distance";

it.each([
  [0, "100 m"],
  [0.44, "400 m"],
  [0.96, "1 km"],
  [3.24, "3.2 km"],
  [40.4, "40 km"],
  [1234.5, "1,235 km"],
])("formats %d km as %s", (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

it.each([
  [{ lat: 0, lng: 0 }, { lat: 1, lng: -0.1 }, "north"],
  [{ lat: 0, lng: 0 }, { lat: -1, lng: -1 }, "south-west"],
  [{ lat: 60, lng: 10 }, { lat: 60.1, lng: 10.2 }, "north-east"],
  [{ lat: -17, lng: 179.9 }, { lat: -17, lng: -179.9 }, "east"],
])("from %j, %j lies %s", (origin, target, expectedText) => {
  expect(formatBearing(calculateBearing(origin, target))).toBe(expectedText);
});
