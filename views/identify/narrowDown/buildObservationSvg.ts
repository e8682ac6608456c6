import type { Observation } from "@/api/generated";
import { WHITE } from "@/utils/artwork/colours";
import {
  buildElement,
  buildGradient,
  fillEllipse,
  fillPath,
  strokePath,
} from "@/utils/artwork/svg";

/** Each material is a gradient from the top left, where the light is. */
const MATERIALS = {
  violet: ["#C3A2EA", "#6A37AC"],
  glow: ["#F6ECFF", "#C9A6F2"],
  slate: ["#5D4A7A", "#251B36"],
  glass: ["#B5E2FF", "#2A78CC"],
  metal: ["#8A6A1C", "#FFF3B8", "#C79A2A", "#5E4410", "#E3BE55"],
  pearl: ["#F6C9DE", "#FFFFFF", "#C5E9E4", "#C9B9EE"],
  wax: ["#B9DBA4", "#5E9C68"],
  clay: ["#C2A388", "#AD8C70"],
  pebble: ["#C4C4C4", "#858585"],
};
type Material = keyof typeof MATERIALS;

const BACKDROP = fillPath("M0 0H64V64H0Z", "#FFEEDF");
const INK = "#4A4A4A";
const STEEL = "#8D97A3";
const MAGNET_RED = "#E5484D";
const SKIN = "#D9A07A";
const FINGERNAIL = "#FBE6DC";
const TILE = "#DDD8CF";

// The view box is 64 × 64. The stone's paths are relative to its centre.
const STONE_PATH = "M-19 4C-21-7-11-17 1-17C13-17 21-8 20 3C19 13 10 17-1 17C-11 17-17 13-19 4Z";
const HIGHLIGHT = strokePath("M-13-3Q-11-11-2-12", WHITE, 2.4, 0.85);
const SPARKLE = fillPath("M50 6L52 13L59 15L52 17L50 24L48 17L41 15L48 13Z", "#F7C74A");
const PRINT_LINES = strokePath("M6 23H58M6 32H58M6 41H58", INK, 2.4, 0.9);
const GROOVE = strokePath("M17 45L33 34", WHITE, 2.4, 1);
const STEEL_NAIL =
  fillPath("M33 34L36 27L53 10L57 14L40 31Z", STEEL) + strokePath("M51 8L59 16", INK, 3, 1);
const FINGER =
  strokePath("M41 26L70-3", SKIN, 17, 1) + strokePath("M38 29L44 23", FINGERNAIL, 10, 1);

function drawStone(
  material: Material,
  { x = 32, y = 32, scale = 1, opacity = 1, detail = HIGHLIGHT } = {},
): string {
  const stops = MATERIALS[material].map(
    (colour, index, colours) => [index / (colours.length - 1), colour, 1] as const,
  );
  return buildElement("g", { transform: `translate(${x} ${y}) scale(${scale})` }, [
    buildElement("defs", {}, [buildGradient("linear", { id: material, x2: 1, y2: 1 }, stops)]),
    fillPath(STONE_PATH, `url(#${material})`, opacity),
    strokePath(STONE_PATH, INK, 0.8, 0.25),
    detail,
  ]);
}

/** A balance with the stone on the left, which sinks by `drop`. */
function drawBalance(drop: number): string[] {
  return [
    fillPath("M32 40L39 55H25Z", STEEL),
    strokePath(`M5 ${40 + drop * 1.6}L59 ${40 - drop * 1.6}`, INK, 2.4, 1),
    drawStone("violet", { x: 15, y: 30 + drop, scale: 0.5 }),
    drawStone("pebble", { x: 49, y: 30 - drop, scale: 0.5, detail: "" }),
  ];
}

function drawMagnet(): string[] {
  return [
    fillPath("M42 18H46A14 14 0 0 1 46 46H42V38H46A6 6 0 0 0 46 26H42Z", MAGNET_RED),
    fillPath("M36 18H42V26H36ZM36 38H42V46H36Z", STEEL),
  ];
}

function drawStreak(colour: string): string[] {
  return [
    buildElement("rect", { x: 6, y: 20, width: 52, height: 37, rx: 5, fill: TILE }),
    strokePath("M14 49Q26 47 41 32", colour, 6, 1),
    drawStone("pebble", { x: 45, y: 22, scale: 0.62 }),
  ];
}

const SCRATCH_STONE = drawStone("violet", { x: 27, y: 40, detail: "" });

const ILLUSTRATIONS: Record<Observation, string[]> = {
  transparent: [PRINT_LINES, drawStone("violet", { opacity: 0.3 })],
  translucent: [PRINT_LINES, drawStone("glow", { opacity: 0.93 })],
  opaque: [PRINT_LINES, drawStone("slate")],
  glassy: [drawStone("glass"), SPARKLE],
  metallic: [drawStone("metal"), SPARKLE],
  pearly: [drawStone("pearl", { detail: strokePath("M-12 8Q0-2 13-5", WHITE, 4, 0.6) })],
  waxy: [drawStone("wax", { detail: strokePath("M-10-3Q-8-8-2-9", WHITE, 7, 0.25) })],
  dull: [
    drawStone("clay", {
      detail: strokePath("M-9-4h1M3-9h1M9 2h1M-3 7h1M-12 6h1M6 10h1", INK, 1.6, 0.3),
    }),
  ],
  light: drawBalance(-6),
  average_weight: drawBalance(0),
  heavy: drawBalance(6),
  magnetic: [
    drawStone("slate", { x: 22, scale: 0.74 }),
    ...drawMagnet(),
    strokePath("M30 14L28 9M37 12V7M30 50L28 55M37 52V57", INK, 1.8, 1),
  ],
  not_magnetic: [drawStone("violet", { x: 15, y: 44, scale: 0.56 }), ...drawMagnet()],
  scratched_by_fingernail: [SCRATCH_STONE, GROOVE, FINGER],
  scratched_by_steel: [SCRATCH_STONE, GROOVE, STEEL_NAIL],
  harder_than_steel: [drawStone("violet", { x: 27, y: 40 }), SPARKLE],
  white_streak: drawStreak(WHITE),
  dark_streak: drawStreak("#2E2E2E"),
  red_streak: drawStreak("#A5402A"),
  yellow_streak: drawStreak("#E5A419"),
  green_or_blue_streak: drawStreak("#2FA893"),
  not_sure: [
    drawStone("pebble", { detail: "" }),
    strokePath("M27 27Q27 22 32 22Q38 22 38 27Q38 30 32 33V35", WHITE, 3, 1),
    fillEllipse({ x: 32, y: 41 }, 1.8, 1.8, WHITE),
  ],
};

/** Draws an observation as a square SVG document. */
export function buildObservationSvg(observation: Observation): string {
  const attributes = {
    xmlns: "http://www.w3.org/2000/svg",
    viewBox: "0 0 64 64",
    "stroke-linecap": "round",
  };
  return buildElement("svg", attributes, [BACKDROP, ...ILLUSTRATIONS[observation]]);
}
