import type { ReactNode } from "react";
import { View } from "tamagui";

import { Icon, type IconName } from "./Icon";

import type { ThemeColour } from "@/tamagui.config";

interface IconCircleProps {
  icon: IconName;
  size?: number;
  fill?: ThemeColour | "transparent";
  colour?: ThemeColour;
}

export function IconCircle({
  icon,
  size = 38,
  fill = "$inputBackground",
  colour,
}: IconCircleProps): ReactNode {
  return (
    <View
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={fill}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} colour={colour} />
    </View>
  );
}
