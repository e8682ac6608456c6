import { createPolarPoint, FULL_TURN, type Point, sampleRange } from "../geometry2d";
import { createPrism, type PrismDimensions, rotateFace } from "../geometry3d";
import { CENTRE_X, drawGroundShadow, drawSparkle, GROUND_Y } from "../lighting";
import type { RandomGenerator } from "../random";
import type { DrawingContext } from "../types";
import { drawSolids, type Solid } from "./solid";

/** The proportions that all prisms of a stone share. `tipRatio` is tip length over radius. */
type PrismProfile = Pick<PrismDimensions, "tipScale" | "baseScale" | "depthScale"> & {
  tipRatio: number;
};

type PrismPlacement = { base: Point; length: number; radius: number; rollDegrees: number };

/** Two prisms, one on each side of the centre, that lean outwards. */
type PrismPair = {
  offsetX: number;
  baseY: number;
  length: number;
  radius: number;
  rollDegrees: number;
};

const PITCH_DEGREES = 17;
const POINTED_PROFILE: PrismProfile = {
  tipRatio: 1.45,
  tipScale: 0.02,
  baseScale: 0.74,
  depthScale: 1,
};
const COLUMN_PROFILE: PrismProfile = {
  tipRatio: 0.24,
  tipScale: 0.72,
  baseScale: 1,
  depthScale: 1,
};
const BLADE_PROFILE: PrismProfile = {
  tipRatio: 1.1,
  tipScale: 0.3,
  baseScale: 0.4,
  depthScale: 0.4,
};

const CLUSTER_BACK_PAIRS: PrismPair[] = [
  { offsetX: 5, baseY: 76, length: 56, radius: 6.5, rollDegrees: 15 },
  { offsetX: 8, baseY: 79, length: 51, radius: 9, rollDegrees: 27 },
];
const CLUSTER_FRONT_PAIRS: PrismPair[] = [
  { offsetX: 13, baseY: 80, length: 31, radius: 6.8, rollDegrees: 52 },
  { offsetX: 6, baseY: 83, length: 30, radius: 6.6, rollDegrees: 21 },
];

function createCentralPlacement(
  getRandom: RandomGenerator,
  length: number,
  radius: number,
): PrismPlacement {
  const rollDegrees = getRandom(-5, 5);
  return {
    base: { x: CENTRE_X - rollDegrees / 3, y: GROUND_Y - 2 },
    length: length * getRandom(0.92, 1),
    radius: radius * getRandom(0.86, 1.1),
    rollDegrees,
  };
}

function createPairPlacements(
  getRandom: RandomGenerator,
  pairs: readonly PrismPair[],
): PrismPlacement[] {
  return pairs.flatMap(({ offsetX, baseY, length, radius, rollDegrees }) => {
    const longerSide = Math.sign(getRandom(-1, 1));
    return [longerSide, -longerSide].map((side) => {
      const scale = side === longerSide ? getRandom(0.96, 1.08) : getRandom(0.72, 0.9);
      return {
        base: { x: CENTRE_X + side * offsetX, y: baseY },
        length: length * scale,
        radius: radius * scale,
        rollDegrees: side * (rollDegrees + getRandom(-4, 4)),
      };
    });
  });
}

/** Places a row of small prisms in front, where it hides the bases of the large ones. */
function createFrontRowPlacements(getRandom: RandomGenerator, pairCount: number): PrismPlacement[] {
  const pairs = sampleRange(pairCount, (_, index) => {
    const offsetX = 2.6 + 5.4 * index;
    return {
      offsetX,
      baseY: GROUND_Y + 2.5 - index * 0.8,
      length: getRandom(11, 16),
      radius: 4,
      rollDegrees: offsetX * getRandom(1.4, 3.4),
    };
  });
  return createPairPlacements(getRandom, pairs.reverse());
}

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
  const faces = createPrism({ ...profile, length, radius, tipLength: radius * profile.tipRatio });
  return {
    faces: faces.map((face) => rotateFace(face, yawDegrees, PITCH_DEGREES)),
    centre: calculateAxisPoint(placement, length * 0.48),
    rollDegrees,
  };
}

function drawPrisms(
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

export function drawCluster(context: DrawingContext): string[] {
  const { getRandom } = context;
  return drawPrisms(context, POINTED_PROFILE, [
    ...createPairPlacements(getRandom, CLUSTER_BACK_PAIRS),
    createCentralPlacement(getRandom, 75, 12),
    ...createPairPlacements(getRandom, CLUSTER_FRONT_PAIRS),
    ...createFrontRowPlacements(getRandom, 4),
  ]);
}

export function drawPoint(context: DrawingContext): string[] {
  const { getRandom } = context;
  const sidePair = {
    offsetX: 10,
    baseY: GROUND_Y + 0.5,
    length: getRandom(20, 34),
    radius: 6.5,
    rollDegrees: 27,
  };
  return drawPrisms(context, POINTED_PROFILE, [
    createCentralPlacement(getRandom, 76, 16.5),
    ...createPairPlacements(getRandom, [sidePair]).slice(0, Math.floor(getRandom(1, 3))),
  ]);
}

export function drawColumn(context: DrawingContext): string[] {
  const { getRandom } = context;
  const backPair = {
    offsetX: 12,
    baseY: GROUND_Y - 3,
    length: getRandom(38, 50),
    radius: 8.5,
    rollDegrees: 13,
  };
  const frontPair = {
    offsetX: 13,
    baseY: GROUND_Y + 0.5,
    length: getRandom(16, 24),
    radius: 6,
    rollDegrees: 18,
  };
  return drawPrisms(context, COLUMN_PROFILE, [
    ...createPairPlacements(getRandom, [backPair]).slice(0, Math.floor(getRandom(1, 3))),
    createCentralPlacement(getRandom, 68, 14.5),
    ...createPairPlacements(getRandom, [frontPair]).slice(0, 1),
  ]);
}

export function drawBlade(context: DrawingContext): string[] {
  const { getRandom } = context;
  const spreadDegrees = getRandom(40, 58);
  const pairs = sampleRange(3, (fraction) => ({
    offsetX: 8 * (1 - fraction),
    baseY: GROUND_Y - 2,
    length: 38 + 36 * fraction,
    radius: 7.5,
    rollDegrees: spreadDegrees * (1 - fraction) ** 1.2,
  }));
  const frontPair = { offsetX: 3, baseY: GROUND_Y + 1, length: 33, radius: 6, rollDegrees: 17 };
  return drawPrisms(context, BLADE_PROFILE, [
    ...createPairPlacements(getRandom, pairs),
    createCentralPlacement(getRandom, 74, 9),
    ...createPairPlacements(getRandom, [frontPair]),
    ...createFrontRowPlacements(getRandom, 2),
  ]);
}
