import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { YStack } from "tamagui";

import { useBottomInset } from "@/hooks/useBottomInset";

const WINDOW_HEIGHT_FRACTION = 0.18;

/** The area under the frame. Its height is the same in each step, so the frame does not move. */
export function ControlBar({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <YStack
      justifyContent="center"
      gap={12}
      minHeight={height * WINDOW_HEIGHT_FRACTION}
      marginBottom={useBottomInset()}
      paddingHorizontal="$screen"
      paddingVertical={12}
    >
      {children}
    </YStack>
  );
}
