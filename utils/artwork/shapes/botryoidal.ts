import { mixColours, WHITE } from "../colours";
import { createOutline, ORIGIN, type Point, sampleOutline, sampleRange } from "../geometry2d";
import { CENTRE_X, drawGroundShadow } from "../lighting";
import { drawPattern } from "../patterns";
import {
  buildClipGroup,
  buildTransformGroup,
  fillEllipse,
  fillPath,
  formatSpline,
  strokePath,
} from "../svg";
import type { DrawingContext } from "../types";

type Sphere = { centre: Point; radius: number };

// Ordered from back to front.
const SPHERE_PLACEMENTS = [
  { offsetX: -5, y: 35, radius: 15 },
  { offsetX: 16, y: 43, radius: 14 },
  { offsetX: -22, y: 51, radius: 13 },
  { offsetX: 27, y: 62, radius: 12 },
  { offsetX: 0, y: 57, radius: 19.5 },
  { offsetX: -29, y: 71, radius: 10 },
  { offsetX: 29, y: 77, radius: 7 },
  { offsetX: 15, y: 73, radius: 12 },
  { offsetX: -15, y: 74, radius: 11.5 },
  { offsetX: 0, y: 80, radius: 7 },
];

/** Draws stripes as they appear on a sphere: as rings around an off-centre point. */
function drawRings({ getRandom, palette }: DrawingContext, radius: number): string[] {
  const focus = { x: radius * getRandom(-0.4, -0.15), y: radius * getRandom(-0.5, -0.3) };
  return sampleRange(radius * 0.6, (fraction, index) => {
    const ringRadius = radius * (1 - fraction) + getRandom(-0.6, 0.6);
    const fill =
      index % 2 === 0
        ? mixColours(palette.primary, palette.secondary, getRandom(0.5, 1) * (1 - fraction))
        : mixColours(palette.primary, palette.highlight, getRandom(0, 0.5));
    return fillEllipse(
      { x: focus.x * fraction, y: focus.y * fraction },
      ringRadius,
      ringRadius * 0.95,
      fill,
    );
  });
}

function drawSphere(context: DrawingContext, { centre, radius }: Sphere, id: string): string {
  const { getRandom, palette, pattern } = context;
  const path = formatSpline(
    sampleOutline(createOutline(getRandom, radius * 1.04, [0.035, 0.025]), 10),
  );
  const surface =
    pattern === "striped"
      ? buildClipGroup(id, path, drawRings(context, radius))
      : drawPattern(context, { id, path, extent: { x: radius, y: radius } }, getRandom(0, 180));
  const highlightCentre = { x: -radius * 0.36, y: -radius * 0.48 };
  return buildTransformGroup(centre, 0, [
    strokePath(path, palette.shadow, 0.7, 0.3),
    fillPath(path, mixColours(palette.primary, palette.secondary, getRandom(0, 0.25))),
    surface,
    fillPath(path, "url(#curvature)"),
    buildTransformGroup(highlightCentre, -36, [
      fillEllipse(ORIGIN, radius * 0.55, radius * 0.38, "url(#whiteBlur)"),
      fillEllipse(ORIGIN, radius * 0.14, radius * 0.07, mixColours(palette.highlight, WHITE, 0.75)),
    ]),
  ]);
}

export function drawBotryoidal(context: DrawingContext): string[] {
  const { getRandom } = context;
  const side = Math.sign(getRandom(-1, 1));
  const spheres = SPHERE_PLACEMENTS.map(({ offsetX, y, radius }) => ({
    centre: { x: CENTRE_X + side * offsetX + getRandom(-2, 2), y: y + getRandom(-1.5, 1.5) },
    radius: radius * getRandom(0.9, 1.12),
  }));
  return [
    drawGroundShadow(43),
    ...spheres.map((sphere, index) => drawSphere(context, sphere, `sphere${index}`)),
  ];
}
