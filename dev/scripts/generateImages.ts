// Draws the app's icons and the sample photos. Run it with `npm run generate:images`.
import sharp, { type Sharp } from "sharp";

import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";
import { buildArtworkSvg } from "@/utils/artwork/buildArtworkSvg";
import type { NamedArtwork } from "@/utils/artwork/types";

const ICON_SIZE_PX = 1024;
const PHOTO_SIZE_PX = 768;
// Android may mask an adaptive icon down to a central circle of 66/108 of its width.
const ADAPTIVE_ICON_MARGIN_PX = 156;

const ICON_BACKGROUND_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <radialGradient id="peach" cy="0.42" r="0.75">
    <stop offset="0" stop-color="#FFF3E0"/>
    <stop offset="0.55" stop-color="#FFDBB2"/>
    <stop offset="1" stop-color="#FFBF91"/>
  </radialGradient>
  <rect width="100" height="100" fill="url(#peach)"/>
</svg>`;

const ICON_STONE: NamedArtwork = {
  name: "Amethyst cluster",
  artwork: { shape: "cluster", pattern: "plain", colours: ["#7A35CF", "#DDBDFB"] },
};

const PHOTO_STONES: Record<string, NamedArtwork> = {
  amethyst: FEATURED_ARTWORK.amethyst,
  citrine: FEATURED_ARTWORK.citrine,
  "clear-quartz": FEATURED_ARTWORK.clearQuartz,
  fluorite: FEATURED_ARTWORK.fluorite,
  "lapis-lazuli": FEATURED_ARTWORK.lapisLazuli,
  malachite: FEATURED_ARTWORK.malachite,
  pyrite: FEATURED_ARTWORK.pyrite,
  "rose-quartz": FEATURED_ARTWORK.roseQuartz,
  "blue-lace-agate": {
    name: "Blue lace agate",
    artwork: { shape: "slice", pattern: "striped", colours: ["#8FB4E3", "#F3F7FD"] },
  },
  selenite: {
    name: "Selenite",
    artwork: { shape: "blade", pattern: "striped", colours: ["#F1EDE4", "#FFFFFF"] },
  },
  "tigers-eye": {
    name: "Tiger's eye",
    artwork: { shape: "tumbled", pattern: "striped", colours: ["#B9822B", "#4A2A0E"] },
  },
  turquoise: {
    name: "Turquoise",
    artwork: { shape: "tumbled", pattern: "veined", colours: ["#3CC2C4", "#4E3B2A"] },
  },
};

function rasteriseSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

function rasteriseIconStone(marginPx: number): Sharp {
  const svg = buildArtworkSvg({ ...ICON_STONE, colourScheme: "light", hasBackdrop: false });
  const margins = { top: marginPx, right: marginPx, bottom: marginPx, left: marginPx };
  return rasteriseSvg(svg, ICON_SIZE_PX - 2 * marginPx)
    .extend({ ...margins, background: "transparent" })
    .png();
}

async function generateImages(): Promise<void> {
  await rasteriseSvg(ICON_BACKGROUND_SVG, ICON_SIZE_PX)
    .composite([{ input: await rasteriseIconStone(0).toBuffer() }])
    // The App Store rejects an icon that has an alpha channel.
    .removeAlpha()
    .toFile("assets/icon.png");
  await rasteriseIconStone(ADAPTIVE_ICON_MARGIN_PX).toFile("assets/adaptive-icon.png");
  await rasteriseIconStone(0).toFile("assets/splash-icon.png");

  for (const [slug, stone] of Object.entries(PHOTO_STONES)) {
    const svg = buildArtworkSvg({ ...stone, colourScheme: "light", hasBackdrop: true });
    await rasteriseSvg(svg, PHOTO_SIZE_PX)
      .jpeg({ quality: 78, mozjpeg: true })
      .toFile(`dev/images/${slug}.jpg`);
  }
}

void generateImages();
