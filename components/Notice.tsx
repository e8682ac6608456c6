import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

import type { ThemeColour } from "@/tamagui.config";

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** With a fill the notice is a banner; without one it is a grey aside. */
  fill?: ThemeColour;
}

export function Notice({
  message,
  icon = "information-circle-outline",
  fill,
}: NoticeProps): ReactNode {
  const colour = fill ? "$text" : "$textSecondary";

  return (
    <XStack gap={8} padding={fill ? 12 : 0} borderRadius="$control" backgroundColor={fill}>
      <Icon name={icon} size={17} colour={colour} />
      <Text variant="small" color={colour} flex={1}>
        {message}
      </Text>
    </XStack>
  );
}
