import type { ReactNode } from "react";
import { YStack, type YStackProps } from "tamagui";

import { useBottomInset } from "@/hooks/useBottomInset";

/** The bar that holds a screen's main actions, clear of the home indicator. */
export function ScreenFooter(props: YStackProps): ReactNode {
  return (
    <YStack
      gap={8}
      paddingHorizontal="$screen"
      paddingTop={12}
      paddingBottom={useBottomInset() + 12}
      borderTopWidth={1}
      borderColor="$border"
      backgroundColor="$surface"
      {...props}
    />
  );
}
