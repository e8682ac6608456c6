import { lightenColour, mixColours } from "./colours";
import { createPolarPoint, FULL_TURN, type Point, sampleRange } from "./geometry2d";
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
import type { ArtworkPattern, DrawingContext } from "./types";

/** Draws elements that cover a circle of `radius` around the origin. */
type PatternRenderer = (context: DrawingContext, radius: number) => string[];

/** A closed `path` that fits a circle of `radius` around the origin. `id` is unique in the SVG. */
type PatternRegion = { id: string; path: string; radius: number };

function getRandomPoint(getRandom: RandomGenerator, radius: number): Point {
  return createPolarPoint(getRandom(0, FULL_TURN), radius * Math.sqrt(getRandom(0, 1)));
}

function drawClouds({ getRandom }: DrawingContext, radius: number): string[] {
  const gradientIds = ["shadowBlur", "secondaryBlur", "highlightBlur", "secondaryBlur"];
  return sampleRange(radius / 8, () =>
    gradientIds.map((id) =>
      fillEllipse(
        getRandomPoint(getRandom, radius * 0.8),
        radius * getRandom(0.4, 0.8),
        radius * getRandom(0.14, 0.4),
        `url(#${id})`,
      ),
    ),
  ).flat();
}

function drawStripes({ getRandom, palette }: DrawingContext, radius: number): string[] {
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

function drawSpecks({ getRandom, palette }: DrawingContext, radius: number): string[] {
  const formatSpecks = (density: number, maximumRadius: number): string =>
    sampleRange(Math.ceil(density * radius ** 2), () => {
      const centre = getRandomPoint(getRandom, radius);
      const speckRadius = maximumRadius * getRandom(0.45, 1);
      const vertices = sampleRange(3 + 2 * maximumRadius, (fraction) =>
        createPolarPoint(fraction * FULL_TURN, speckRadius * getRandom(0.5, 1), centre),
      );
      return formatPolygon(vertices);
    }).join("");
  return [
    fillPath(formatSpecks(0.012, 6), mixColours(palette.primary, palette.highlight, 0.6), 0.16),
    fillPath(formatSpecks(0.02, 2.6), palette.secondary, 0.92),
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
    heading += getRandom(-0.2, 0.2);
    position = createPolarPoint(heading + getRandom(-0.7, 0.7), stepLength, position);
    return position;
  });
  return [start, ...steps];
}

function drawVeins({ getRandom, palette }: DrawingContext, radius: number): string[] {
  return sampleRange(radius / 9, (fraction) => {
    const start = { x: -radius, y: radius * (1.5 * fraction - 0.55) };
    const vein = createRandomWalk(getRandom, start, getRandom(-0.2, 0.2), radius * 2.3);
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
  { id, path, radius }: PatternRegion,
  rotationDegrees: number,
): string {
  if (context.pattern === "plain") {
    return "";
  }
  const elements = PATTERN_RENDERERS[context.pattern](context, radius);
  return buildClipGroup(id, path, [buildTransformGroup({ x: 0, y: 0 }, rotationDegrees, elements)]);
}
