import { createPolarPoint, FULL_TURN, type Point } from "../geometry2d";
import { createPrism, type PrismDimensions, rotateFace } from "../geometry3d";
import { drawGroundShadow, drawSparkle } from "../lighting";
import type { RandomGenerator } from "../random";
import type { DrawingContext } from "../types";

import { drawSolids, type Solid } from "./drawSolids";

/** The proportions that all prisms of a stone share. `tipRatio` is tip length over radius. */
export type PrismProfile = Pick<
  PrismDimensions,
  "tipScale" | "baseScale" | "depthScale" | "slope"
> & {
  tipRatio: number;
};

export type PrismPlacement = { base: Point; length: number; radius: number; rollDegrees: number };

const PITCH_DEGREES = 17;

function calculateAxisPoint({ base, rollDegrees }: PrismPlacement, distance: number): Point {
  return createPolarPoint(((rollDegrees - 90) / 360) * FULL_TURN, distance, base);
}

function createPrismSolid(
  getRandom: RandomGenerator,
  profile: PrismProfile,
  placement: PrismPlacement,
): Solid {
  const { length, radius, rollDegrees } = placement;
  const yawDegrees = getRandom(-20, 20);
  // Sloped tops descend away from the centre of the stone.
  const slope = profile.slope * Math.sign(rollDegrees);
  const faces = createPrism({
    ...profile,
    length,
    radius,
    slope,
    tipLength: radius * profile.tipRatio,
  });
  return {
    faces: faces.map((face) => rotateFace(face, yawDegrees, PITCH_DEGREES)),
    centre: calculateAxisPoint(placement, length * 0.48),
    rollDegrees,
  };
}

/** Draws one prism for each of `placements`, which are ordered from back to front. */
export function drawPrisms(
  context: DrawingContext,
  profile: PrismProfile,
  placements: readonly PrismPlacement[],
): string[] {
  const longest = placements.reduce((a, b) => (a.length >= b.length ? a : b));
  const shoulder = calculateAxisPoint(
    longest,
    longest.length * 0.93 - longest.radius * profile.tipRatio,
  );
  const solids = placements.map((placement) =>
    createPrismSolid(context.getRandom, profile, placement),
  );
  return [
    drawGroundShadow(35),
    ...drawSolids(context, solids),
    drawSparkle({ x: shoulder.x - longest.radius * 0.55, y: shoulder.y }, 5.5),
  ];
}
