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
      // With large text the actions move under the title, which would otherwise break mid-word.
      flexWrap="wrap"
      alignContent="center"
      alignItems="center"
      justifyContent="flex-end"
      gap={6}
      minHeight={60}
      paddingHorizontal="$screen"
      paddingVertical={8}
    >
      <Text role="heading" variant="pageTitle" flexGrow={1} flexShrink={1}>
        {title}
      </Text>
      {children}
    </XStack>
  );
}
