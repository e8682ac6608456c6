import { lightenColour, mixColours } from "./colours";
import { createPolarPoint, FULL_TURN, ORIGIN, type Point, sampleRange } from "./geometry2d";
import type { RandomGenerator } from "./random";
import {
  buildClipGroup,
  buildTransformGroup,
  fillEllipse,
  fillPath,
  formatPoint,
  formatPolygon,
  formatPolyline,
  strokePath,
} from "./svg";
import type { DrawingContext } from "./types";

import type { ArtworkPattern } from "@/api/generated";

/** Draws elements that cover an ellipse around the origin, whose radii are `extent`. */
type PatternRenderer = (context: DrawingContext, extent: Point) => string[];

/** A closed `path` around the origin, whose half-size is `extent`. `id` is unique in the SVG. */
type PatternRegion = { id: string; path: string; extent: Point };

function getRandomPoint(getRandom: RandomGenerator, extent: Point): Point {
  const { x, y } = createPolarPoint(getRandom(0, FULL_TURN), Math.sqrt(getRandom(0, 1)));
  return { x: x * extent.x, y: y * extent.y };
}

function drawClouds({ getRandom }: DrawingContext, extent: Point): string[] {
  const gradientIds = ["shadowBlur", "secondaryBlur", "highlightBlur", "secondaryBlur"];
  return sampleRange(Math.ceil(extent.x / 9), () =>
    gradientIds.map((id) =>
      fillEllipse(
        getRandomPoint(getRandom, extent),
        getRandom(10, 22),
        extent.y * getRandom(0.18, 0.42),
        `url(#${id})`,
      ),
    ),
  ).flat();
}

function drawStripes({ getRandom, palette }: DrawingContext, extent: Point): string[] {
  // Stripes must reach the edge of the region at any rotation.
  const radius = Math.hypot(extent.x, extent.y);
  const amplitude = radius * getRandom(0.1, 0.3);
  const inflectionX = radius * getRandom(0, 0.3);
  return sampleRange(radius * 0.75, (fraction, index) => {
    const y = radius * (2 * fraction - 1) + getRandom(-0.8, 0.8);
    const start = formatPoint({ x: -radius, y });
    const control = formatPoint({ x: -radius / 3, y: y - amplitude * (1.2 - fraction) });
    const inflection = formatPoint({ x: inflectionX, y });
    const end = formatPoint({ x: radius * 1.2, y: y + getRandom(-1.5, 1.5) });
    const path = `M${start}Q${control} ${inflection}T${end}`;
    return index % 3 === 0
      ? strokePath(path, palette.highlight, getRandom(0.3, 1.3), getRandom(0.35, 0.7))
      : strokePath(path, palette.secondary, getRandom(0.7, 2.1) ** 2, getRandom(0.3, 0.9));
  });
}

function drawSpecks({ getRandom, palette }: DrawingContext, extent: Point): string[] {
  const formatSpecks = (density: number, maximumRadius: number): string =>
    sampleRange(Math.ceil(density * extent.x * extent.y), () => {
      const centre = getRandomPoint(getRandom, extent);
      const speckRadius = maximumRadius * getRandom(0.45, 1);
      const vertices = sampleRange(3 + 2 * maximumRadius, (fraction) =>
        createPolarPoint(fraction * FULL_TURN, speckRadius * getRandom(0.5, 1), centre),
      );
      return formatPolygon(vertices);
    }).join("");
  return [
    fillPath(formatSpecks(0.012, 6), mixColours(palette.primary, palette.highlight, 0.6), 0.16),
    fillPath(formatSpecks(0.024, 3), palette.secondary, 0.92),
    fillPath(formatSpecks(0.05, 1.1), palette.secondary, 0.75),
    fillPath(formatSpecks(0.05, 0.6), lightenColour(palette.secondary, 0.6), 0.85),
  ];
}

function createRandomWalk(
  getRandom: RandomGenerator,
  start: Point,
  angle: number,
  length: number,
): Point[] {
  const stepLength = 2.6;
  let position = start;
  let heading = angle;
  const steps = sampleRange(length / stepLength, () => {
    heading += getRandom(-0.14, 0.14);
    position = createPolarPoint(heading + getRandom(-0.7, 0.7), stepLength, position);
    return position;
  });
  return [start, ...steps];
}

function drawVeins({ getRandom, palette }: DrawingContext, extent: Point): string[] {
  return sampleRange(Math.ceil(extent.y / 9), (fraction) => {
    const start = { x: -extent.x, y: extent.y * (1.9 * fraction - 0.7) };
    const vein = createRandomWalk(getRandom, start, getRandom(-0.2, 0.2), extent.x * 2.3);
    const lowerEdge = vein.map(({ x, y }) => ({ x, y: y + getRandom(0.45, 1.15) ** 2 }));
    const branches = vein
      .filter((_, index) => index % 5 === 3)
      .map((point) =>
        createRandomWalk(getRandom, point, Math.sign(getRandom(-1, 1)) * 1.2, getRandom(6, 18)),
      );
    return [
      strokePath(formatPolyline(vein), palette.secondary, 2.8, 0.13),
      strokePath(branches.map(formatPolyline).join(""), palette.secondary, 0.36, 0.65),
      fillPath(formatPolygon([...vein, ...lowerEdge.reverse()]), palette.secondary, 0.9),
    ];
  }).flat();
}

const PATTERN_RENDERERS: Record<Exclude<ArtworkPattern, "plain">, PatternRenderer> = {
  cloudy: drawClouds,
  striped: drawStripes,
  speckled: drawSpecks,
  veined: drawVeins,
};

export function drawPattern(
  context: DrawingContext,
  { id, path, extent }: PatternRegion,
  rotationDegrees: number,
): string {
  if (context.pattern === "plain") {
    return "";
  }
  const elements = PATTERN_RENDERERS[context.pattern](context, extent);
  return buildClipGroup(id, path, [buildTransformGroup(ORIGIN, rotationDegrees, elements)]);
}
