import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";

import { FONT_FAMILIES } from "@/constants/fonts";
import { themes } from "@/tamagui.config";

// Each family is one weight. Asking for another would make Android substitute the system font.
const medium = { fontFamily: FONT_FAMILIES.medium, fontWeight: "normal" } as const;
const bold = { fontFamily: FONT_FAMILIES.bold, fontWeight: "normal" } as const;

function buildNavigationTheme(baseTheme: Theme, colours: typeof themes.light): Theme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colours.background,
      border: colours.border,
      card: colours.surface,
      primary: colours.link,
      text: colours.text,
    },
    fonts: { regular: medium, medium, bold, heavy: bold },
  };
}

export const NAVIGATION_THEMES = {
  light: buildNavigationTheme(DefaultTheme, themes.light),
  dark: buildNavigationTheme(DarkTheme, themes.dark),
};
