import { buildBlurGradient, buildSharedGradients } from "./lighting";
import { createPalette, type Palette } from "./palette";
import { createRandomGenerator } from "./random";
import { drawBotryoidal } from "./shapes/botryoidal";
import { drawCubes } from "./shapes/cubes";
import { drawGeode, drawSlice } from "./shapes/nodules";
import { drawBlade, drawCluster, drawColumn, drawPoint } from "./shapes/prisms";
import { drawTumbled } from "./shapes/tumbled";
import { buildElement } from "./svg";
import type { ColourScheme, DrawingContext, NamedArtwork } from "./types";

import type { ArtworkShape } from "@/api/generated";

type ArtworkSvgOptions = NamedArtwork & { colourScheme: ColourScheme; hasBackdrop: boolean };

const VIEW_BOX_SIZE = 100;

const SHAPE_RENDERERS: Record<ArtworkShape, (context: DrawingContext) => string[]> = {
  cluster: drawCluster,
  point: drawPoint,
  column: drawColumn,
  blade: drawBlade,
  cubes: drawCubes,
  tumbled: drawTumbled,
  slice: drawSlice,
  geode: drawGeode,
  botryoidal: drawBotryoidal,
};

/** The glow fades out at the edges, so a view in `palette.backdrop` extends it with no seam. */
function drawBackdrop({ backdrop, glow }: Palette): string[] {
  const size = { width: VIEW_BOX_SIZE, height: VIEW_BOX_SIZE };
  return [
    buildElement("defs", {}, [buildBlurGradient("glow", glow, 1)]),
    buildElement("rect", { ...size, fill: backdrop }),
    buildElement("rect", { ...size, fill: "url(#glow)" }),
  ];
}

/** Draws a stone as a square SVG document. The result is ASCII, and the same for the same options. */
export function buildArtworkSvg({
  name,
  artwork,
  colourScheme,
  hasBackdrop,
}: ArtworkSvgOptions): string {
  const palette = createPalette(artwork, colourScheme);
  const context = { palette, pattern: artwork.pattern, getRandom: createRandomGenerator(name) };
  const attributes = {
    xmlns: "http://www.w3.org/2000/svg",
    viewBox: `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`,
    "stroke-linejoin": "round",
  };
  return buildElement("svg", attributes, [
    buildElement("defs", {}, buildSharedGradients(palette)),
    ...(hasBackdrop ? drawBackdrop(palette) : []),
    ...SHAPE_RENDERERS[artwork.shape](context),
  ]);
}
