import { createCube, rotateFace } from "../geometry3d";
import { CENTRE_X, drawGroundShadow, drawSparkle } from "../lighting";
import type { DrawingContext } from "../types";

import { drawSolids } from "./drawSolids";

// Ordered from back to front. Cubes on the ground roll little, so that they appear to rest on it.
const CUBE_PLACEMENTS = [
  { offsetX: 14, y: 38, edgeLength: 25, maxRollDegrees: 28 },
  { offsetX: -23, y: 62, edgeLength: 19, maxRollDegrees: 22 },
  { offsetX: -6, y: 54, edgeLength: 37, maxRollDegrees: 14 },
  { offsetX: 20, y: 68, edgeLength: 23, maxRollDegrees: 10 },
  { offsetX: -20, y: 76, edgeLength: 14, maxRollDegrees: 10 },
  { offsetX: 0, y: 78, edgeLength: 13, maxRollDegrees: 8 },
];

export function drawCubes(context: DrawingContext): string[] {
  const { getRandom } = context;
  const side = Math.sign(getRandom(-1, 1));
  const solids = CUBE_PLACEMENTS.map(({ offsetX, y, edgeLength, maxRollDegrees }) => {
    const yawDegrees = getRandom(-22, 22);
    const pitchDegrees = getRandom(20, 32);
    const faces = createCube(edgeLength * getRandom(0.9, 1.08));
    return {
      faces: faces.map((face) => rotateFace(face, yawDegrees, pitchDegrees)),
      centre: { x: CENTRE_X + side * offsetX + getRandom(-2, 2), y },
      rollDegrees: getRandom(-maxRollDegrees, maxRollDegrees),
    };
  });
  return [
    drawGroundShadow(42),
    ...drawSolids(context, solids),
    drawSparkle({ x: 40 - side * 6, y: 45 }, 5.5),
  ];
}
