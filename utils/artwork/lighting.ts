import { WHITE } from "./colours";
import { FULL_TURN, ORIGIN, type Point } from "./geometry2d";
import type { Palette } from "./palette";
import { buildGradient, buildTransformGroup, fillEllipse, fillPath } from "./svg";

export const CENTRE_X = 50;
export const GROUND_Y = 84;
/** The direction of the light, which is at the top left, in radians. */
export const LIGHT_ANGLE = FULL_TURN * 0.625;

/** Builds a radial gradient with a soft edge, which replaces the unsupported blur filter. */
export function buildBlurGradient(id: string, colour: string, opacity: number): string {
  return buildGradient("radial", { id }, [
    [0, colour, opacity],
    [0.35, colour, opacity * 0.74],
    [0.75, colour, opacity * 0.17],
    [1, colour, 0],
  ]);
}

/** Builds the gradients that shapes and patterns reference by ID. */
export function buildSharedGradients({ secondary, highlight, shadow }: Palette): string[] {
  return [
    buildBlurGradient("whiteBlur", WHITE, 0.6),
    buildBlurGradient("highlightBlur", highlight, 0.6),
    buildBlurGradient("secondaryBlur", secondary, 0.85),
    buildBlurGradient("shadowBlur", shadow, 0.2),
    buildBlurGradient("groundBlur", "#0d0818", 0.34),
    buildGradient("radial", { id: "curvature", cx: 0.38, cy: 0.3, r: 0.76 }, [
      [0, highlight, 0.34],
      [0.42, highlight, 0],
      [0.43, shadow, 0],
      [0.72, shadow, 0.26],
      [1, shadow, 0.74],
    ]),
  ];
}

export function drawGroundShadow(radius: number): string {
  return (
    fillEllipse({ x: CENTRE_X + 3, y: GROUND_Y }, radius, 7.5, "url(#groundBlur)") +
    fillEllipse({ x: CENTRE_X + 1, y: GROUND_Y }, radius * 0.7, 3.2, "url(#groundBlur)")
  );
}

export function drawSparkle(centre: Point, radius: number): string {
  const starPath = `M0 -${radius}Q0 0 ${radius} 0Q0 0 0 ${radius}Q0 0 -${radius} 0Q0 0 0 -${radius}Z`;
  return buildTransformGroup(centre, 0, [
    fillEllipse(ORIGIN, radius, radius, "url(#whiteBlur)"),
    fillPath(starPath, WHITE),
  ]);
}
