import { calculateLuma, darkenColour, lightenColour, mixColours, WHITE } from "./colours";
import type { Artwork, ColourScheme } from "./types";

export type Palette = {
  primary: string;
  secondary: string;
  highlight: string;
  shadow: string;
  backdrop: string;
  glow: string;
};

const DEFAULT_COLOUR = "#b9bcc6";
const SLATE_GREY = "#76819c";
const DARK_BACKDROP_BASE = "#24242a";
// Pure black and pure white leave no range for shadows and highlights.
const MIN_BODY_LUMA = 0.15;
const MAX_BODY_LUMA = 0.91;
// Above this luma, a stone needs a darker backdrop to be distinct from it.
const PALE_LUMA_THRESHOLD = 0.85;

/** Mixes `colour` with white or slate grey until its luma is from `minimum` to `maximum`. */
function clampLuma(colour: string, minimum: number, maximum: number): string {
  const luma = calculateLuma(colour);
  if (luma < minimum) {
    return mixColours(colour, WHITE, (minimum - luma) / (1 - luma));
  }
  if (luma > maximum) {
    return mixColours(colour, SLATE_GREY, (luma - maximum) / (luma - calculateLuma(SLATE_GREY)));
  }
  return colour;
}

function createBackdropColours(
  primary: string,
  colourScheme: ColourScheme,
): Pick<Palette, "backdrop" | "glow"> {
  if (colourScheme === "dark") {
    const tint = clampLuma(primary, 0.4, 0.72);
    const backdrop = mixColours(DARK_BACKDROP_BASE, tint, 0.15);
    return { backdrop, glow: mixColours(backdrop, lightenColour(tint, 0.8), 0.4) };
  }
  const isPale = calculateLuma(primary) > PALE_LUMA_THRESHOLD;
  const backdropLuma = isPale ? 0.82 : 0.9;
  const backdrop = clampLuma(mixColours(primary, WHITE, 0.7), backdropLuma, backdropLuma);
  return { backdrop, glow: mixColours(backdrop, WHITE, isPale ? 0.25 : 0.85) };
}

export function createPalette({ colours }: Artwork, colourScheme: ColourScheme): Palette {
  const [bodyColour = DEFAULT_COLOUR, secondary = bodyColour] = colours;
  const primary = clampLuma(bodyColour, MIN_BODY_LUMA, MAX_BODY_LUMA);
  return {
    primary,
    secondary,
    highlight: lightenColour(primary, 1),
    shadow: darkenColour(primary, 0.85),
    ...createBackdropColours(primary, colourScheme),
  };
}
