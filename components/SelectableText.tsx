import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";

import { Text } from "./Text";

/** Body text that a long press copies. Tamagui drops `userSelect` on phones. */
export function SelectableText({ children }: { children: string }): ReactNode {
  return (
    <NativeText selectable>
      <Text>{children}</Text>
    </NativeText>
  );
}
