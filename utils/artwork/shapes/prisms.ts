import { sampleRange } from "../geometry2d";
import { CENTRE_X, GROUND_Y } from "../lighting";
import type { RandomGenerator } from "../random";
import type { DrawingContext } from "../types";

import { drawPrisms, type PrismPlacement, type PrismProfile } from "./drawPrisms";

/** Two prisms, one on each side of the centre, that lean outwards. */
type PrismPair = {
  offsetX: number;
  baseY: number;
  length: number;
  radius: number;
  rollDegrees: number;
};

const POINTED_PROFILE: PrismProfile = {
  tipRatio: 1.45,
  tipScale: 0.02,
  baseScale: 0.74,
  depthScale: 1,
  slope: 0,
};
const COLUMN_PROFILE: PrismProfile = {
  tipRatio: 0.24,
  tipScale: 0.72,
  baseScale: 1,
  depthScale: 1,
  slope: 0,
};
const BLADE_PROFILE: PrismProfile = {
  tipRatio: 0.4,
  tipScale: 0.7,
  baseScale: 0.42,
  depthScale: 0.3,
  slope: 0.7,
};

const CLUSTER_BACK_PAIRS: PrismPair[] = [
  { offsetX: 5, baseY: 76, length: 54, radius: 5.5, rollDegrees: 16 },
  { offsetX: 8, baseY: 79, length: 51, radius: 8.8, rollDegrees: 32 },
];
const CLUSTER_FRONT_PAIRS: PrismPair[] = [
  { offsetX: 13, baseY: 80, length: 30, radius: 6.4, rollDegrees: 58 },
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

/** Places either one or both prisms of `pair`. */
function createSidePlacements(getRandom: RandomGenerator, pair: PrismPair): PrismPlacement[] {
  const prismCount = Math.floor(getRandom(1, 3));
  return createPairPlacements(getRandom, [pair]).slice(0, prismCount);
}

/** Places a row of small prisms in front, where it hides the bases of the large ones. */
function createFrontRowPlacements(getRandom: RandomGenerator): PrismPlacement[] {
  const pairs = sampleRange(3, (_, index) => {
    const offsetX = 3 + 6.6 * index;
    return {
      offsetX,
      baseY: GROUND_Y + 2.5 - index * 0.8,
      length: getRandom(13, 18),
      radius: 4.7,
      rollDegrees: offsetX * getRandom(1.4, 3.4),
    };
  });
  return createPairPlacements(getRandom, pairs.reverse());
}

export function drawCluster(context: DrawingContext): string[] {
  const { getRandom } = context;
  const omittedCount = Math.floor(getRandom(0, 2));
  return drawPrisms(context, POINTED_PROFILE, [
    ...createPairPlacements(getRandom, CLUSTER_BACK_PAIRS).slice(omittedCount),
    createCentralPlacement(getRandom, 76, 11.5),
    ...createPairPlacements(getRandom, CLUSTER_FRONT_PAIRS),
    ...createFrontRowPlacements(getRandom),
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
    ...createSidePlacements(getRandom, sidePair),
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
    ...createSidePlacements(getRandom, backPair),
    createCentralPlacement(getRandom, 68, 14.5),
    ...createSidePlacements(getRandom, frontPair),
  ]);
}

export function drawBlade(context: DrawingContext): string[] {
  const { getRandom } = context;
  const spreadDegrees = getRandom(40, 58);
  const pairs = sampleRange(3, (fraction) => ({
    offsetX: 8 * (1 - fraction),
    baseY: GROUND_Y - 2,
    length: 36 + 36 * fraction,
    radius: 7.5,
    rollDegrees: spreadDegrees * (1 - fraction) ** 1.2,
  }));
  const frontPair = { offsetX: 3, baseY: GROUND_Y + 1, length: 33, radius: 6, rollDegrees: 17 };
  return drawPrisms(context, BLADE_PROFILE, [
    ...createPairPlacements(getRandom, pairs),
    createCentralPlacement(getRandom, 70, 8.5),
    ...createPairPlacements(getRandom, [frontPair]),
  ]);
}
