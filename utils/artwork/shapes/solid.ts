import { lightenColour, mixColours, WHITE } from "../colours";
import { interpolatePoints, type Point } from "../geometry2d";
import { calculateIllumination, calculateNormal, type Face } from "../geometry3d";
import { drawPattern } from "../patterns";
import type { RandomGenerator } from "../random";
import {
  buildElement,
  buildGradient,
  buildTransformGroup,
  fillPath,
  formatPolygon,
  strokePath,
} from "../svg";
import type { DrawingContext } from "../types";

/** A convex crystal. Its `faces` are rolled clockwise by `rollDegrees` and moved to `centre`. */
export type Solid = { faces: readonly Face[]; centre: Point; rollDegrees: number };

// A face with this illumination shows the body colour unchanged.
const NEUTRAL_ILLUMINATION = 0.36;
// Patterns and reflections are invisible below this radius, and would only enlarge the SVG.
const MIN_DETAIL_RADIUS = 12;

function buildSolidGradients({ palette, pattern }: DrawingContext): string {
  const { primary, secondary, highlight, shadow } = palette;
  const baseColour = pattern === "plain" ? secondary : mixColours(primary, secondary, 0.35);
  return buildElement("defs", {}, [
    buildGradient("linear", { id: "body", x1: 0, y1: 0, x2: 0, y2: 1 }, [
      [0.25, primary, 1],
      [0.62, mixColours(primary, baseColour, 0.34), 1],
      [1, baseColour, 1],
    ]),
    buildGradient("linear", { id: "lit", x1: 0, y1: 0, x2: 0.6, y2: 1 }, [
      [0, lightenColour(highlight, 0.7), 1],
      [0.55, highlight, 0.55],
      [1, highlight, 0.2],
    ]),
    buildGradient("linear", { id: "unlit", x1: 0, y1: 0, x2: 0.6, y2: 1 }, [
      [0, shadow, 1],
      [1, shadow, 0.4],
    ]),
    buildGradient("linear", { id: "reflection", x1: 0, y1: 0, x2: 0, y2: 1 }, [
      [0, lightenColour(highlight, 0.5), 0.42],
      [1, highlight, 0.04],
    ]),
  ]);
}

function drawFaceShading(face: Face, rollDegrees: number): string {
  const exposure = calculateIllumination(face, rollDegrees) - NEUTRAL_ILLUMINATION;
  return exposure > 0
    ? fillPath(formatPolygon(face), "url(#lit)", exposure * 1.5)
    : fillPath(formatPolygon(face), "url(#unlit)", 0.12 - exposure * 0.9);
}

/** Formats a triangle inside `face` that imitates light reflected from within the crystal. */
function formatInternalReflection(
  [first, second, third]: Face,
  getRandom: RandomGenerator,
): string {
  return formatPolygon([
    interpolatePoints(first, second, getRandom(0, 0.3)),
    interpolatePoints(second, third, getRandom(0.1, 0.4)),
    interpolatePoints(second, third, getRandom(0.6, 1)),
  ]);
}

function drawSolid(
  context: DrawingContext,
  { faces, centre, rollDegrees }: Solid,
  id: string,
): string {
  const { getRandom, palette } = context;
  const frontFaces = faces.filter((face) => calculateNormal(face).z > 0);
  const backFaces = faces.filter((face) => !frontFaces.includes(face));
  const path = frontFaces.map(formatPolygon).join("");
  const radius = Math.max(...faces.flat().map(({ x, y }) => Math.hypot(x, y)));
  const drawInterior = (): string[] => [
    drawPattern(context, { id, path, radius }, getRandom(-20, 20)),
    strokePath(backFaces.map(formatPolygon).join(""), WHITE, 0.3, 0.13),
    fillPath(
      frontFaces.map((face) => formatInternalReflection(face, getRandom)).join(""),
      "url(#reflection)",
    ),
  ];
  return buildTransformGroup(centre, rollDegrees, [
    strokePath(path, palette.shadow, 0.9, 0.3),
    fillPath(path, "url(#body)"),
    ...(radius >= MIN_DETAIL_RADIUS ? drawInterior() : []),
    ...frontFaces.map((face) => drawFaceShading(face, rollDegrees)),
    strokePath(path, lightenColour(palette.highlight, 1), 0.28, 0.7),
  ]);
}

/** Draws `solids`, which are ordered from back to front. */
export function drawSolids(context: DrawingContext, solids: readonly Solid[]): string[] {
  return [
    buildSolidGradients(context),
    ...solids.map((solid, index) => drawSolid(context, solid, `solid${index}`)),
  ];
}
