import { createAnimations } from "@tamagui/animations-reanimated";
import { createFont, createTamagui } from "tamagui";

import { FONT_FAMILIES } from "@/constants/fonts";
import { GRID_GAP, MIN_TOUCH_SIZE, SCREEN_MARGIN, SHEET_TRANSITION_MS } from "@/constants/layout";

/** Colours of things that look the same in both themes: photos, the camera and paper. */
const fixedColours = {
  scrim: "rgba(0, 0, 0, 0.6)",
  shadow: "rgba(60, 30, 0, 0.16)",
  mediaBackground: "#141414",
  mediaText: "#FFFFFF",
  mediaControl: "#333333",
  shutter: "#FFCCA7",
  paper: "#FFFDF8",
  paperText: "#4A4A4A",
  tape: "rgba(247, 199, 74, 0.75)",
  confidenceBar: "#8E4EC6",
  like: "#E5484D",
};

const light = {
  ...fixedColours,
  background: "#F2F2F2",
  surface: "#FFFFFF",
  border: "#E0E0E0",
  fieldBorder: "#E0E0E0",
  text: "#171717",
  textSecondary: "#5F5F5F",
  inputBackground: "#E8E8E8",
  accent: "#FFCCA7",
  accentSubtle: "#FFE8D7",
  accentBackground: "#FFDBB2",
  accentText: "#6B4A2B",
  primary: "#5EB0EF",
  secondary: "#E1F0FF",
  selectedBackground: "#DDF3E4",
  selectedBorder: "#299764",
  confidenceBackground: "#F3E7FC",
  confidenceText: "#793AAF",
  warningBackground: "#FFEDBE",
  dangerBackground: "#FFE5E5",
  dangerText: "#BB2329",
  link: "#0060C8",
};

const dark: typeof light = {
  ...fixedColours,
  background: "#0B0B0B",
  surface: "#1C1C1C",
  border: "#333333",
  fieldBorder: "#6B6B6B",
  text: "#FFFFFF",
  textSecondary: "#A0A0A0",
  inputBackground: "#2E2E2E",
  accent: "#5F2A06",
  accentSubtle: "#441F04",
  accentBackground: "#2B1400",
  accentText: "#D9B896",
  primary: "#0954A5",
  secondary: "#102A4C",
  selectedBackground: "#113123",
  selectedBorder: "#3CB179",
  confidenceBackground: "#3A1E48",
  confidenceText: "#BF7AF0",
  warningBackground: "#3F2200",
  dangerBackground: "#481A1D",
  dangerText: "#FF6F73",
  link: "#52A9FF",
};

export type ThemeColour = `$${keyof typeof light}`;

export const themes = { light, dark };

export const tamaguiConfig = createTamagui({
  themes,
  animations: createAnimations({
    sheet: { type: "timing", duration: SHEET_TRANSITION_MS },
    dialog: { type: "spring", damping: 20, mass: 1.2, stiffness: 250 },
  }),
  fonts: {
    body: createFont({ family: FONT_FAMILIES.medium, size: { true: 15 } }),
    heading: createFont({ family: FONT_FAMILIES.bold, size: { true: 15 } }),
  },
  tokens: {
    space: { true: 12, grid: GRID_GAP, screen: SCREEN_MARGIN },
    size: { true: MIN_TOUCH_SIZE, touch: MIN_TOUCH_SIZE, control: 48 },
    radius: { true: 12, photo: 9, control: 12, card: 16, pill: 999 },
    zIndex: { true: 0 },
  },
  settings: {
    defaultFont: "body",
    defaultPosition: "relative",
    disableSSR: true,
    styleCompat: "react-native",
  },
});

type TamaguiConfig = typeof tamaguiConfig;

declare module "tamagui" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
  interface TamaguiCustomConfig extends TamaguiConfig {}
}
