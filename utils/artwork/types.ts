import type { Palette } from "./palette";
import type { RandomGenerator } from "./random";

export type ArtworkShape =
  "cluster" | "point" | "column" | "blade" | "cubes" | "tumbled" | "slice" | "geode" | "botryoidal";

export type ArtworkPattern = "plain" | "cloudy" | "striped" | "speckled" | "veined";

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
