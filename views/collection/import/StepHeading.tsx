import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Text } from "@/components/Text";

export interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({ title, message }: StepHeadingProps): ReactNode {
  return (
    <YStack gap={2} paddingTop={4}>
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      <Text secondary>{message}</Text>
    </YStack>
  );
}
