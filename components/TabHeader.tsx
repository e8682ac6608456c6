import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <XStack
      alignItems="center"
      gap={6}
      minHeight={60}
      paddingHorizontal="$screen"
      paddingVertical={8}
    >
      <Text role="heading" variant="pageTitle" flex={1}>
        {title}
      </Text>
      {children}
    </XStack>
  );
}
