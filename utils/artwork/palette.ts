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
// Above this luma, a stone would disappear into a tint of its own colour.
const PALE_LUMA_THRESHOLD = 0.8;

function createBackdropColours(
  primary: string,
  colourScheme: ColourScheme,
): Pick<Palette, "backdrop" | "glow"> {
  const isPale = calculateLuma(primary) > PALE_LUMA_THRESHOLD;
  const tint = isPale ? darkenColour(primary, 0.55) : primary;
  if (colourScheme === "dark") {
    const backdrop = mixColours("#1d1d22", tint, 0.15);
    return { backdrop, glow: mixColours(backdrop, lightenColour(tint, 0.8), 0.34) };
  }
  const backdrop = mixColours("#f7f6f6", lightenColour(tint, 0.2), 0.27);
  return { backdrop, glow: mixColours(backdrop, WHITE, isPale ? 0.35 : 0.8) };
}

export function createPalette({ colours }: Artwork, colourScheme: ColourScheme): Palette {
  const [primary = DEFAULT_COLOUR, secondary = primary] = colours;
  return {
    primary,
    secondary,
    highlight: lightenColour(primary, 1),
    shadow: darkenColour(primary, 0.85),
    ...createBackdropColours(primary, colourScheme),
  };
}
