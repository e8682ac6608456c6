import { darkenColour, lightenColour, mixColours, WHITE } from "../colours";
import {
  calculateExtent,
  createOutline,
  createPolarPoint,
  type Outline,
  type Point,
  sampleOutline,
  sampleRange,
} from "../geometry2d";
import { CENTRE_X, drawGroundShadow, drawSparkle, GROUND_Y, LIGHT_ANGLE } from "../lighting";
import { drawPattern } from "../patterns";
import type { RandomGenerator } from "../random";
import {
  buildClipGroup,
  buildTransformGroup,
  fillEllipse,
  fillPath,
  formatSpline,
  strokePath,
} from "../svg";
import type { DrawingContext } from "../types";

import { drawPyramidRing } from "./drawPyramidRing";

/** Returns the contour of the cut face at `scale`, from 0 (the centre) to 1 (the outer edge). */
type ContourGenerator = (scale: number) => Outline;

const MEAN_RADIUS = 35;
const PATTERN_EXTENT = { x: MEAN_RADIUS, y: MEAN_RADIUS };
const CONTOUR_POINT_COUNT = 28;
const CRUST_COLOUR = "#9a8d7c";
const POLISH_REFLECTION_PATH = "M-45 8L8 -45L22 -45L-45 22ZM-45 27L27 -45L31 -45L-45 31Z";

function createContourGenerator(getRandom: RandomGenerator): ContourGenerator {
  const outer = createOutline(getRandom, MEAN_RADIUS, [0.07, 0.045, 0.025, 0.02, 0, 0.012]);
  const inner = createOutline(getRandom, MEAN_RADIUS, [0.16, 0.1, 0.05, 0.06, 0, 0.05, 0, 0.05]);
  return (scale) => (angle) => scale * (outer(angle) * scale + inner(angle) * (1 - scale));
}

function formatContour(contour: Outline): string {
  return formatSpline(sampleOutline(contour, CONTOUR_POINT_COUNT));
}

/** Draws the crust, whose back edge is offset by `depth`, and stands `cutFace` on the ground. */
function drawNodule(
  { palette }: DrawingContext,
  edge: Outline,
  depth: Point,
  cutFace: readonly string[],
): string[] {
  const points = sampleOutline(edge, CONTOUR_POINT_COUNT);
  const path = formatSpline(points);
  const centre = { x: CENTRE_X - depth.x / 2, y: GROUND_Y - calculateExtent(points).y };
  const crustColour = mixColours(CRUST_COLOUR, palette.primary, 0.12);
  return [
    drawGroundShadow(33),
    buildTransformGroup(centre, 0, [
      buildTransformGroup(depth, 0, [fillPath(path, darkenColour(crustColour, 0.42))]),
      fillPath(path, crustColour),
      strokePath(path, lightenColour(crustColour, 0.5), 0.4, 0.7),
      ...cutFace,
    ]),
  ];
}

function drawAgateBands(
  { getRandom, palette }: DrawingContext,
  getContour: ContourGenerator,
): string[] {
  const { primary, secondary, highlight, shadow } = palette;
  const bands = sampleRange(getRandom(4, 6), () => [
    mixColours(primary, shadow, getRandom(0, 0.5)),
    mixColours(primary, highlight, getRandom(0, 0.5)),
    mixColours(primary, secondary, getRandom(0.6, 1)),
  ]).flat();
  const coreColour = mixColours(highlight, WHITE, 0.6);
  return [
    ...bands.map((colour, index) =>
      fillPath(
        formatContour(getContour(0.9 - (0.68 * (index + getRandom(-0.35, 0.35))) / bands.length)),
        colour,
      ),
    ),
    fillPath(formatContour(getContour(0.21)), highlight),
    ...drawPyramidRing(getRandom, getContour(0.14), 2.6, coreColour),
    ...drawPyramidRing(getRandom, getContour(0.05), 2.6, coreColour),
  ];
}

/** Draws concentric zones from the secondary colour at the edge to the primary at the centre. */
function drawColourZones({ palette }: DrawingContext, getContour: ContourGenerator): string[] {
  const { primary, secondary } = palette;
  const boundary = mixColours(mixColours(primary, secondary, 0.5), WHITE, 0.7);
  const colours = [
    secondary,
    mixColours(secondary, boundary, 0.4),
    boundary,
    mixColours(primary, boundary, 0.5),
    mixColours(primary, boundary, 0.2),
    primary,
    darkenColour(primary, 0.15),
  ];
  return colours.map((colour, index) =>
    fillPath(formatContour(getContour(0.91 - 0.07 * index - 0.006 * index ** 2)), colour),
  );
}

function drawSliceSurface(context: DrawingContext, getContour: ContourGenerator): string[] {
  if (context.pattern === "striped") {
    return drawAgateBands(context, getContour);
  }
  if (context.pattern === "plain") {
    return drawColourZones(context, getContour);
  }
  const path = formatContour(getContour(0.92));
  return [
    fillPath(path, context.palette.primary),
    drawPattern(
      context,
      { id: "pattern", path, extent: PATTERN_EXTENT },
      context.getRandom(0, 180),
    ),
  ];
}

export function drawSlice(context: DrawingContext): string[] {
  const getContour = createContourGenerator(context.getRandom);
  const facePath = formatContour(getContour(0.95));
  return drawNodule(context, getContour(1), { x: 2.6, y: 1.2 }, [
    fillPath(facePath, mixColours(context.palette.highlight, WHITE, 0.6)),
    ...drawSliceSurface(context, getContour),
    buildClipGroup("face", facePath, [
      fillEllipse({ x: 26, y: 26 }, 40, 40, "url(#shadowBlur)"),
      fillPath(POLISH_REFLECTION_PATH, WHITE, 0.14),
    ]),
    drawSparkle(createPolarPoint(LIGHT_ANGLE, getContour(0.8)(LIGHT_ANGLE)), 5),
  ]);
}

export function drawGeode(context: DrawingContext): string[] {
  const { getRandom, palette } = context;
  const getContour = createContourGenerator(getRandom);
  const wallPath = formatContour(getContour(0.94));
  const pyramidRings = sampleRange(6, (fraction) => {
    const colour =
      fraction > 0.8
        ? lightenColour(palette.primary, 0.3)
        : darkenColour(palette.primary, 0.68 - fraction);
    return drawPyramidRing(getRandom, getContour(0.07 + 0.68 * fraction), 4, colour);
  });
  return drawNodule(context, getContour(1), { x: 4.5, y: 1 }, [
    fillPath(wallPath, mixColours(palette.secondary, WHITE, 0.75)),
    fillPath(formatContour(getContour(0.9)), mixColours(palette.primary, palette.secondary, 0.5)),
    fillPath(formatContour(getContour(0.86)), palette.secondary),
    fillPath(formatContour(getContour(0.81)), mixColours(palette.highlight, WHITE, 0.8)),
    drawPattern(
      context,
      { id: "pattern", path: wallPath, extent: PATTERN_EXTENT },
      getRandom(0, 180),
    ),
    fillPath(formatContour(getContour(0.73)), palette.highlight),
    fillPath(formatContour(getContour(0.64)), palette.shadow),
    ...pyramidRings.flat(),
    drawSparkle({ x: getRandom(5, 12), y: getRandom(5, 12) }, 5),
    drawSparkle({ x: getRandom(-12, -4), y: getRandom(-12, 0) }, 3),
  ]);
}
