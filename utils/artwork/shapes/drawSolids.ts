import { lightenColour, mixColours, WHITE } from "../colours";
import {
  calculateExtent,
  interpolatePoints,
  listEdges,
  type Point,
  sampleRange,
} from "../geometry2d";
import { calculateIllumination, calculateNormal, type Face } from "../geometry3d";
import { drawPattern } from "../patterns";
import type { RandomGenerator } from "../random";
import {
  buildElement,
  buildGradient,
  buildTransformGroup,
  fillPath,
  formatPoint,
  formatPolygon,
  formatPolyline,
  strokePath,
} from "../svg";
import type { DrawingContext } from "../types";

/** A convex crystal. Its `faces` are rolled clockwise by `rollDegrees` and moved to `centre`. */
export type Solid = { faces: readonly Face[]; centre: Point; rollDegrees: number };

// A face with this illumination shows the body colour unchanged.
const NEUTRAL_ILLUMINATION = 0.32;
// Patterns and reflections are invisible below this half-height, and would only enlarge the SVG.
const MIN_DETAIL_EXTENT = 13;

function buildSolidGradients({ palette, pattern }: DrawingContext): string {
  const { primary, secondary, highlight, shadow } = palette;
  const baseColour = pattern === "plain" ? secondary : mixColours(primary, secondary, 0.35);
  return buildElement("defs", {}, [
    buildGradient("linear", { id: "body", x1: 0.35, y1: 0, x2: 0.65, y2: 1 }, [
      [0.25, primary, 1],
      [0.6, mixColours(primary, baseColour, 0.4), 1],
      [1, baseColour, 1],
    ]),
    buildGradient("linear", { id: "lit", x1: 0, y1: 0, x2: 0.15, y2: 1 }, [
      [0, lightenColour(highlight, 0.7), 1],
      [0.55, lightenColour(highlight, 0.3), 0.72],
      [1, highlight, 0.3],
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
    ? fillPath(formatPolygon(face), "url(#lit)", exposure * 1.65)
    : fillPath(formatPolygon(face), "url(#unlit)", 0.2 - exposure);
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

/** Draws stripes as they appear on a crystal: as straight lines along each face. */
function drawStriations({ getRandom, palette }: DrawingContext, faces: readonly Face[]): string {
  const formatLines = (): string =>
    faces
      .flatMap(([first, second, third, fourth = third]) =>
        sampleRange(2, (fraction) => {
          const ratio = fraction + getRandom(0.1, 0.4);
          return formatPolyline([
            interpolatePoints(first, second, ratio),
            interpolatePoints(fourth, third, ratio),
          ]);
        }),
      )
      .join("");
  return (
    strokePath(formatLines(), palette.secondary, 0.5, 0.4) +
    strokePath(formatLines(), palette.highlight, 0.3, 0.6)
  );
}

/** Formats the edges where two of `faces` meet, which excludes the silhouette. */
function formatSharedEdges(faces: readonly Face[]): string {
  const edges = faces
    .flatMap(listEdges)
    .map((edge) => `M${edge.map(formatPoint).sort().join("L")}`);
  return edges.filter((edge, index) => edges.indexOf(edge) !== index).join("");
}

function drawSolid(
  context: DrawingContext,
  { faces, centre, rollDegrees }: Solid,
  id: string,
): string {
  const { getRandom, palette, pattern } = context;
  const frontFaces = faces.filter((face) => calculateNormal(face).z > 0);
  const backFaces = faces.filter((face) => !frontFaces.includes(face));
  const path = frontFaces.map(formatPolygon).join("");
  const extent = calculateExtent(faces.flat());
  const drawDetails = (): string[] => [
    pattern === "striped"
      ? drawStriations(context, frontFaces)
      : drawPattern(context, { id, path, extent }, 0),
    strokePath(
      backFaces.map(([, ...vertices]) => formatPolyline(vertices)).join(""),
      WHITE,
      0.3,
      0.16,
    ),
    fillPath(
      frontFaces.map((face) => formatInternalReflection(face, getRandom)).join(""),
      "url(#reflection)",
    ),
  ];
  return buildTransformGroup(centre, rollDegrees, [
    strokePath(path, palette.shadow, 0.3, 0.45),
    fillPath(path, "url(#body)"),
    ...(extent.y >= MIN_DETAIL_EXTENT ? drawDetails() : []),
    ...frontFaces.map((face) => drawFaceShading(face, rollDegrees)),
    strokePath(formatSharedEdges(frontFaces), lightenColour(palette.highlight, 1), 0.2, 0.75),
  ]);
}

/** Draws `solids`, which are ordered from back to front. */
export function drawSolids(context: DrawingContext, solids: readonly Solid[]): string[] {
  return [
    buildSolidGradients(context),
    ...solids.map((solid, index) => drawSolid(context, solid, `solid${index}`)),
  ];
}
