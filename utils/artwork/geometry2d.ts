import type { RandomGenerator } from "./random";

/** SVG coordinates: x increases to the right and y downwards. */
export type Point = { x: number; y: number };

/** A closed curve around the origin, as its radius at each angle in radians. */
export type Outline = (angle: number) => number;

export const FULL_TURN = 2 * Math.PI;
export const ORIGIN: Point = { x: 0, y: 0 };

/** Calls `createItem` with `count` evenly spaced fractions from 0 (inclusive) to 1 (exclusive). */
export function sampleRange<Item>(
  count: number,
  createItem: (fraction: number, index: number) => Item,
): Item[] {
  const length = Math.round(count);
  return Array.from({ length }, (_, index) => createItem(index / length, index));
}

export function createPolarPoint(angle: number, radius: number, centre = ORIGIN): Point {
  return { x: centre.x + radius * Math.cos(angle), y: centre.y + radius * Math.sin(angle) };
}

export function interpolatePoints(from: Point, to: Point, ratio: number): Point {
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** Returns the largest x and y of `points`: the half-size of a shape around the origin. */
export function calculateExtent(points: readonly Point[]): Point {
  return { x: Math.max(...points.map(({ x }) => x)), y: Math.max(...points.map(({ y }) => y)) };
}

/** Pairs each vertex of a polygon with the next one, and the last with the first. */
export function listEdges<Vertex>(vertices: readonly Vertex[]): [Vertex, Vertex][] {
  return vertices.map((vertex, index) => [
    vertex,
    vertices[(index + 1) % vertices.length] ?? vertex,
  ]);
}

/** Distorts a circle. `amplitudes` are fractions of `radius`, for 2, 3, 4 ... waves per turn. */
export function createOutline(
  getRandom: RandomGenerator,
  radius: number,
  amplitudes: readonly number[],
): Outline {
  const waves = amplitudes.map((amplitude, index) => ({
    amplitude: radius * amplitude * getRandom(0.5, 1),
    frequency: index + 2,
    phase: getRandom(0, FULL_TURN),
  }));
  return (angle) =>
    waves.reduce(
      (sum, { amplitude, frequency, phase }) =>
        sum + amplitude * Math.cos(frequency * angle + phase),
      radius,
    );
}

export function sampleOutline(outline: Outline, pointCount: number): Point[] {
  return sampleRange(pointCount, (fraction) =>
    createPolarPoint(fraction * FULL_TURN, outline(fraction * FULL_TURN)),
  );
}
