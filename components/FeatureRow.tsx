import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

import type { ThemeColour } from "@/tamagui.config";

export interface FeatureRowProps {
  icon: IconName;
  label: string;
  description?: string;
  fill?: ThemeColour;
}

/** One point of a list, led by an icon. Unlike a MenuRow, it cannot be pressed. */
export function FeatureRow({ icon, label, description, fill }: FeatureRowProps): ReactNode {
  return (
    <XStack accessible alignItems="center" gap={12}>
      <IconCircle icon={icon} size={34} fill={fill} />
      <YStack flex={1}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="small" secondary>
            {description}
          </Text>
        ) : null}
      </YStack>
    </XStack>
  );
}
