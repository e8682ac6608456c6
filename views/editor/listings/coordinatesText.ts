import { type Coordinates, roundCoordinates } from "@/utils/coordinates";
import { normaliseDecimal } from "@/utils/decimals";

/** About ten centimetres. */
const DECIMAL_COUNT = 6;
const DEGREES = String.raw`(-?\d+(?:[.,]\d+)?)°?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}\s?([NS])?[,;\s]+${DEGREES}\s?([EW])?\)?$`,
);

function parseDegrees(text: string, isNegative: boolean): number {
  const degrees = Number(normaliseDecimal(text));
  return isNegative ? -Math.abs(degrees) : degrees;
}

/** Reads what map apps copy: "42.52, -70.9", "42,52, -70,9" or "42.52° N, 70.9° W". */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.toUpperCase().replaceAll("−", "-"));
  const [, lat, latHemisphere, lng, lngHemisphere] = match ?? [];
  if (!lat || !lng) return null;

  return {
    lat: parseDegrees(lat, latHemisphere === "S"),
    lng: parseDegrees(lng, lngHemisphere === "W"),
  };
}

export function formatCoordinates(coordinates: Coordinates): string {
  const { lat, lng } = roundCoordinates(coordinates, DECIMAL_COUNT);
  return `${lat}, ${lng}`;
}
