import { WHITE } from "../colours";
import {
  calculateExtent,
  createOutline,
  createPolarPoint,
  FULL_TURN,
  type Outline,
  sampleOutline,
  sampleRange,
} from "../geometry2d";
import { CENTRE_X, drawGroundShadow, GROUND_Y } from "../lighting";
import { drawPattern } from "../patterns";
import type { RandomGenerator } from "../random";
import {
  buildClipGroup,
  buildTransformGroup,
  fillEllipse,
  fillPath,
  formatSpline,
  strokePath,
} from "../svg";
import type { DrawingContext } from "../types";

const MEAN_RADIUS = 33;

/** `startTurn` and `endTurn` are fractions of a turn. The others are fractions of the radius. */
type Reflection = { startTurn: number; endTurn: number; distance: number; width: number };

const SPECULAR_REFLECTION: Reflection = {
  startTurn: 0.54,
  endTurn: 0.75,
  distance: 0.84,
  width: 0.14,
};
const GROUND_REFLECTION: Reflection = {
  startTurn: -0.03,
  endTurn: 0.3,
  distance: 0.95,
  width: 0.05,
};

function createPebbleOutline(getRandom: RandomGenerator): Outline {
  const outline = createOutline(getRandom, MEAN_RADIUS, [0, 0.04, 0.032, 0.012]);
  const elongation = getRandom(0.07, 0.14);
  const tilt = getRandom(-0.3, 0.45);
  // The sine term flattens the underside, so that the pebble rests on the ground.
  return (angle) =>
    outline(angle) * (1 + elongation * Math.cos(2 * (angle + tilt)) + 0.03 * Math.sin(3 * angle));
}

/** Formats a crescent that follows `outline` and tapers at both ends. */
function formatReflection(
  outline: Outline,
  { startTurn, endTurn, distance, width }: Reflection,
): string {
  const points = sampleRange(14, (fraction) => {
    const { x, y } = createPolarPoint(fraction * FULL_TURN, 0.5);
    const angle = FULL_TURN * (startTurn + (endTurn - startTurn) * (x + 0.5));
    return createPolarPoint(angle, outline(angle) * (distance + width * (y * (1 + x) - 0.5)));
  });
  return formatSpline(points);
}

export function drawTumbled(context: DrawingContext): string[] {
  const { getRandom, palette, pattern } = context;
  const outline = createPebbleOutline(getRandom);
  const points = sampleOutline(outline, 20);
  const path = formatSpline(points);
  const extent = calculateExtent(points);
  const centre = { x: CENTRE_X, y: GROUND_Y - extent.y };
  const isTranslucent = pattern === "plain" || pattern === "cloudy";
  return [
    drawGroundShadow(37),
    buildTransformGroup(centre, 0, [
      fillPath(path, palette.primary),
      drawPattern(context, { id: "pattern", path, extent }, getRandom(-45, 20)),
      buildClipGroup("pebble", path, [
        fillEllipse(
          { x: 10, y: 12 },
          36,
          28,
          isTranslucent ? "url(#secondaryBlur)" : "url(#shadowBlur)",
        ),
        fillPath(path, "url(#curvature)"),
        fillEllipse({ x: 16, y: 27 }, 28, 15, "url(#highlightBlur)"),
        fillEllipse({ x: -13, y: -16 }, 19, 13, "url(#highlightBlur)"),
        strokePath(path, palette.highlight, 0.8, 0.3),
      ]),
      fillPath(formatReflection(outline, SPECULAR_REFLECTION), WHITE, 0.72),
      fillPath(formatReflection(outline, GROUND_REFLECTION), WHITE, 0.2),
    ]),
  ];
}
