import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Text } from "@/components/Text";

interface DetailTitleProps {
  title: string;
  subtitle: string;
  /** The avatar or icon that leads the title. */
  children: ReactNode;
}

export function DetailTitle({ title, subtitle, children }: DetailTitleProps): ReactNode {
  return (
    <XStack alignItems="center" gap={14} paddingTop={6}>
      {children}
      <YStack flex={1}>
        <Text role="heading" variant="pageTitle">
          {title}
        </Text>
        <Text variant="small" secondary>
          {subtitle}
        </Text>
      </YStack>
    </XStack>
  );
}
