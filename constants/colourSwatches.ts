import type { Colour } from "@/api/generated";

/** The two artwork colours of the pebble that illustrates each colour name. */
export const COLOUR_SWATCHES: Record<Colour, readonly [string, string]> = {
  red: ["#C62F35", "#E4605A"],
  orange: ["#EB7A23", "#F7AE5C"],
  yellow: ["#F0CB2E", "#F9E88B"],
  green: ["#2A9461", "#74C795"],
  blue: ["#2C69C6", "#74AEEB"],
  purple: ["#7B4FB0", "#B592DE"],
  pink: ["#EB92B0", "#F8CCD9"],
  brown: ["#7D4F2C", "#B0804F"],
  black: ["#1D1D21", "#45454C"],
  white: ["#F3F0EA", "#FFFFFF"],
  grey: ["#7F8389", "#ADB1B6"],
  colourless: ["#D9E8F0", "#F7FBFD"],
  gold: ["#BF9426", "#EFD67E"],
  silver: ["#AEB6C0", "#EBEFF3"],
  multicolour: ["#1FA6B8", "#E45BA4"],
};
