import { getVariableValue, useTheme } from "tamagui";

import type { ThemeColour } from "@/tamagui.config";

/** Resolves a token for components that Tamagui does not style. */
export function useThemeColour(token: ThemeColour): string {
  return getVariableValue(useTheme()[token]);
}
