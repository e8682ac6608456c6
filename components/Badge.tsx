import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

import type { ThemeColour } from "@/tamagui.config";

export interface BadgeProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  fill?: ThemeColour;
  colour?: ThemeColour;
  /** For several badges side by side in a card. */
  isCompact?: boolean;
}

export function Badge({
  label,
  icon,
  trailingIcon,
  fill = "$inputBackground",
  colour = "$text",
  isCompact = false,
}: BadgeProps): ReactNode {
  return (
    <XStack
      flexShrink={1}
      alignItems="center"
      gap={isCompact ? 4 : 5}
      paddingHorizontal={isCompact ? 7 : 12}
      paddingVertical={isCompact ? 5 : 7}
      borderRadius="$card"
      backgroundColor={fill}
    >
      {icon && <Icon name={icon} size={14} colour={colour} />}
      <Text variant="small" color={colour} flexShrink={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} colour={colour} />}
    </XStack>
  );
}
