import { darkenColour, lightenColour } from "../colours";
import {
  createPolarPoint,
  FULL_TURN,
  interpolatePoints,
  listEdges,
  ORIGIN,
  type Outline,
  sampleRange,
} from "../geometry2d";
import { LIGHT_ANGLE } from "../lighting";
import type { RandomGenerator } from "../random";
import { fillPath, formatPolygon } from "../svg";

const PYRAMID_SIDE_COUNT = 5;

/** Draws pyramids, seen from above, along `contour`. Faces of one direction share a path. */
export function drawPyramidRing(
  getRandom: RandomGenerator,
  contour: Outline,
  radius: number,
  colour: string,
): string[] {
  const phase = getRandom(0, FULL_TURN);
  const pyramids = sampleRange(2 + (5.2 * contour(phase)) / radius, (fraction) => {
    const angle = phase + fraction * FULL_TURN;
    const centre = createPolarPoint(angle, contour(angle) + getRandom(-0.8, 0.8));
    const apex = interpolatePoints(centre, ORIGIN, getRandom(0, 0.08));
    const rotation = getRandom(-0.6, 0.6);
    const size = radius * getRandom(0.8, 1.2);
    const corners = sampleRange(PYRAMID_SIDE_COUNT, (side) =>
      createPolarPoint(rotation + side * FULL_TURN, size, centre),
    );
    return listEdges(corners).map((edge) => formatPolygon([apex, ...edge]));
  });
  return sampleRange(PYRAMID_SIDE_COUNT, (_, index) => {
    const exposure = Math.cos(((index + 0.5) / PYRAMID_SIDE_COUNT) * FULL_TURN - LIGHT_ANGLE);
    const fill =
      exposure > 0
        ? lightenColour(colour, exposure ** 2 * 0.95)
        : darkenColour(colour, -exposure * 0.5);
    return fillPath(pyramids.map((faces) => faces[index]).join(""), fill);
  });
}
