import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { YStack } from "tamagui";

/** A screen that is dark in both themes and extends under the status bar. */
export function MediaScreen({ children }: { children: ReactNode }): ReactNode {
  // The screen stays mounted under others, which need their own status bar style.
  const isFocused = useIsFocused();

  return (
    <YStack flex={1} backgroundColor="$mediaBackground">
      {isFocused && <StatusBar style="light" />}
      {children}
    </YStack>
  );
}
