import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";

interface PhotoExampleProps {
  label: string;
  isGood?: boolean;
  children: ReactNode;
}

export function PhotoExample({ label, isGood = false, children }: PhotoExampleProps): ReactNode {
  return (
    <YStack flex={1} gap={6}>
      <XStack
        aspectRatio={1}
        flexWrap="wrap"
        alignContent="center"
        justifyContent="center"
        borderRadius="$photo"
        backgroundColor={isGood ? "$selectedBackground" : "$inputBackground"}
      >
        {children}
      </XStack>
      <XStack alignItems="center" justifyContent="center" gap={4}>
        <Icon
          name={isGood ? "checkmark-circle" : "close-circle"}
          size={16}
          colour={isGood ? "$selectedBorder" : "$dangerText"}
        />
        <Text variant="small" flexShrink={1}>
          {label}
        </Text>
      </XStack>
    </YStack>
  );
}
