export const WHITE = "#ffffff";

// A violet black keeps the shadows of white and grey stones from looking dirty.
const SHADOW_TINT = "#120c2b";
const CHANNEL_OFFSETS = [1, 3, 5];
const CHANNEL_MAXIMUM = 255;

function parseChannel(colour: string, offset: number): number {
  return parseInt(colour.slice(offset, offset + 2), 16) / CHANNEL_MAXIMUM;
}

function formatChannel(value: number): string {
  return Math.round(value * CHANNEL_MAXIMUM)
    .toString(16)
    .padStart(2, "0");
}

function blendColours(
  from: string,
  to: string,
  blendChannels: (fromValue: number, toValue: number) => number,
): string {
  const channels = CHANNEL_OFFSETS.map((offset) =>
    blendChannels(parseChannel(from, offset), parseChannel(to, offset)),
  );
  return `#${channels.map(formatChannel).join("")}`;
}

/** Interpolates two `#RRGGBB` colours: `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColours(from: string, to: string, ratio: number): string {
  return blendColours(from, to, (fromValue, toValue) => fromValue + (toValue - fromValue) * ratio);
}

/** Darkens with a multiply blend, which keeps the saturation that mixing with black loses. */
export function darkenColour(colour: string, ratio: number): string {
  const multiplied = blendColours(colour, colour, (value) => value ** (1 + 2 * ratio));
  return mixColours(multiplied, SHADOW_TINT, 0.55 * ratio);
}

/** Lightens with a screen blend, which keeps the saturation that mixing with white loses. */
export function lightenColour(colour: string, ratio: number): string {
  const screened = blendColours(colour, colour, (value) => 1 - (1 - value) ** (1 + 1.6 * ratio));
  return mixColours(screened, WHITE, 0.4 * ratio);
}

/** Returns the Rec. 601 luma of `colour`, from 0 (black) to 1 (white). */
export function calculateLuma(colour: string): number {
  const [red = 0, green = 0, blue = 0] = CHANNEL_OFFSETS.map((offset) =>
    parseChannel(colour, offset),
  );
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}
