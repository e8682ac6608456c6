import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Text } from "./Text";

export interface PageHeadingProps {
  title: string;
  message: string;
}

export function PageHeading({ title, message }: PageHeadingProps): ReactNode {
  return (
    <YStack gap={2} paddingTop={4}>
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      <Text secondary>{message}</Text>
    </YStack>
  );
}
