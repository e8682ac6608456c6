import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack, type YStackProps } from "tamagui";

/** The root of every screen: fills the window and starts below the status bar. */
export function Screen(props: YStackProps): ReactNode {
  const insets = useSafeAreaInsets();
  return <YStack flex={1} paddingTop={insets.top} backgroundColor="$background" {...props} />;
}
