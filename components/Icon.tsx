import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { useThemeColour } from "@/hooks/useThemeColour";
import type { ThemeColour } from "@/tamagui.config";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ThemeColour;
}

/** Decorative: the control or text beside it carries the accessible label. */
export function Icon({ name, size = 20, colour = "$text" }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useThemeColour(colour)} />;
}
