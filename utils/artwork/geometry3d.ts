import { createPolarPoint, FULL_TURN, listEdges, type Point, sampleRange } from "./geometry2d";

/** z increases towards the viewer. The projection is orthographic, so it only drops z. */
export type Vector = Point & { z: number };

/** A planar face of a convex solid that is centred on the origin. */
export type Face = readonly [Vector, Vector, Vector, ...Vector[]];

export type PrismDimensions = {
  /** The total length along the y axis, which includes `tipLength`. */
  length: number;
  radius: number;
  tipLength: number;
  /** The radius of the flat top as a fraction of `radius`. Near 0, the prism is pointed. */
  tipScale: number;
  /** The radius of the base as a fraction of `radius`. */
  baseScale: number;
  /** The thickness as a fraction of the width. */
  depthScale: number;
  /** The slope of the top across the width. At 0 the top is level. */
  slope: number;
};

const LIGHT_DIRECTION: Vector = { x: -0.64, y: -0.6, z: 0.48 };

function rotatePair(first: number, second: number, degrees: number): [number, number] {
  const { x: cosine, y: sine } = createPolarPoint((degrees / 360) * FULL_TURN, 1);
  return [first * cosine - second * sine, first * sine + second * cosine];
}

function subtractVectors(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

function calculateDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Turns `face` around the y axis, then tilts its top towards the viewer. */
export function rotateFace(face: Face, yawDegrees: number, pitchDegrees: number): Face {
  const rotateVertex = (vertex: Vector): Vector => {
    const [x, depth] = rotatePair(vertex.x, vertex.z, yawDegrees);
    const [z, y] = rotatePair(depth, vertex.y, pitchDegrees);
    return { x, y, z };
  };
  const [first, second, third, ...rest] = face;
  return [
    rotateVertex(first),
    rotateVertex(second),
    rotateVertex(third),
    ...rest.map(rotateVertex),
  ];
}

/** Returns the outward unit normal. The face is visible when its z is positive. */
export function calculateNormal([first, second, third]: Face): Vector {
  const a = subtractVectors(second, first);
  const b = subtractVectors(third, first);
  const normal = { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
  const scale =
    Math.sign(calculateDotProduct(normal, first)) / Math.hypot(normal.x, normal.y, normal.z);
  return { x: normal.x * scale, y: normal.y * scale, z: normal.z * scale };
}

/** Returns the cosine of the angle to the light, after a clockwise roll of `rollDegrees`. */
export function calculateIllumination(face: Face, rollDegrees: number): number {
  const normal = calculateNormal(face);
  const [x, y] = rotatePair(normal.x, normal.y, rollDegrees);
  return calculateDotProduct({ x, y, z: normal.z }, LIGHT_DIRECTION);
}

/** A copy of a solid's cross-section, resized by `scale` and moved to height `y`. */
type Ring = { y: number; scale: number };

function createRingVertex(vertex: Vector, { y, scale }: Ring): Vector {
  return { x: vertex.x * scale, y: y + vertex.y * scale, z: vertex.z * scale };
}

function createSection(sideCount: number, radius: number): Vector[] {
  return sampleRange(sideCount, (fraction) => {
    const { x, y } = createPolarPoint(fraction * FULL_TURN, radius);
    return { x, y: 0, z: y };
  });
}

function createSideFaces(section: readonly Vector[], top: Ring, bottom: Ring): Face[] {
  return listEdges(section).map(([from, to]) => [
    createRingVertex(from, top),
    createRingVertex(to, top),
    createRingVertex(to, bottom),
    createRingVertex(from, bottom),
  ]);
}

function createTopFace(section: readonly Vector[], top: Ring): Face {
  const [first, second, third, ...rest] = section.map((vertex) => createRingVertex(vertex, top));
  if (!first || !second || !third) {
    throw new RangeError(`section length=${section.length} is below the minimum of 3`);
  }
  return [first, second, third, ...rest];
}

/** Creates an upright six-sided prism with a tip. The base is never visible and has no face. */
export function createPrism({
  length,
  radius,
  tipLength,
  tipScale,
  baseScale,
  depthScale,
  slope,
}: PrismDimensions): Face[] {
  const section = createSection(6, radius).map(({ x, z }) => ({
    x,
    y: x * slope,
    z: z * depthScale,
  }));
  const tip = { y: -length / 2, scale: tipScale };
  const shoulder = { y: tip.y + tipLength, scale: 1 };
  const base = { y: length / 2, scale: baseScale };
  return [
    ...createSideFaces(section, shoulder, base),
    ...createSideFaces(section, tip, shoulder),
    createTopFace(section, tip),
  ];
}

/** Creates an upright cube. The base is never visible and has no face. */
export function createCube(edgeLength: number): Face[] {
  const section = createSection(4, edgeLength * Math.SQRT1_2);
  const top = { y: -edgeLength / 2, scale: 1 };
  const base = { y: edgeLength / 2, scale: 1 };
  return [...createSideFaces(section, top, base), createTopFace(section, top)];
}
