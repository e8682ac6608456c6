import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useThemeColour } from "@/hooks/useThemeColour";
import type { ThemeColour } from "@/tamagui.config";

export function Spinner({ colour = "$text" }: { colour?: ThemeColour }): ReactNode {
  return <ActivityIndicator color={useThemeColour(colour)} />;
}
