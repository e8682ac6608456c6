import type { Coordinates } from "@/utils/coordinates";

const COMPASS_POINTS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Formats "400 m", "3.2 km" or "40 km". The origin is rounded, so 100 m is the smallest step. */
export function formatDistance(distanceKm: number): string {
  if (distanceKm < 0.95) return `${Math.max(Math.round(distanceKm * 10), 1) * 100} m`;
  const maximumFractionDigits = distanceKm < 10 ? 1 : 0;
  return `${distanceKm.toLocaleString("en-GB", { maximumFractionDigits })} km`;
}

/** Returns the initial great-circle bearing, in degrees clockwise from north. */
export function calculateBearing(origin: Coordinates, target: Coordinates): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const targetLat = target.lat * RADIANS_PER_DEGREE;
  const lngDelta = (target.lng - origin.lng) * RADIANS_PER_DEGREE;

  const east = Math.cos(targetLat) * Math.sin(lngDelta);
  const north =
    Math.cos(originLat) * Math.sin(targetLat) -
    Math.sin(originLat) * Math.cos(targetLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function formatBearing(bearing: number): string {
  const index = Math.round((bearing / 360) * COMPASS_POINTS.length);
  // A bearing close to 360 rounds past the last point.
  return COMPASS_POINTS[index] ?? "north";
}
