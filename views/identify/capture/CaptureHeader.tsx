import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { View, XStack } from "tamagui";

export interface CaptureHeaderProps {
  leadingButton: ReactNode;
  badge: ReactNode;
  /** The trailing button. */
  children?: ReactNode;
}

export function CaptureHeader({ leadingButton, badge, children }: CaptureHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <XStack
      alignItems="center"
      justifyContent="space-between"
      gap={2}
      paddingTop={insets.top + 6}
      paddingHorizontal={12}
    >
      {leadingButton}
      {badge}
      <View width="$touch">{children}</View>
    </XStack>
  );
}
