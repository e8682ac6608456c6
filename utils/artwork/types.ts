import type { Palette } from "./palette";
import type { RandomGenerator } from "./random";

import type { ArtworkPattern, ArtworkShape } from "@/api/generated";

export type Artwork = {
  shape: ArtworkShape;
  pattern: ArtworkPattern;
  /** Two `#RRGGBB` values: the body colour, then the colour of the pattern or gradient end. */
  colours: readonly string[];
};

export type NamedArtwork = {
  /** Seeds the variation, so one name always gives the same drawing. */
  name: string;
  artwork: Artwork;
};

export type ColourScheme = "light" | "dark";

export type DrawingContext = {
  palette: Palette;
  pattern: ArtworkPattern;
  getRandom: RandomGenerator;
};
