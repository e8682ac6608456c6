import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsSheetOpen } from "@/stores/sheets";

/** Hides the screens from screen readers while a sheet covers them. Android has no `aria-modal`. */
export function SheetBackground({ children }: { children: ReactNode }): ReactNode {
  const isSheetOpen = useIsSheetOpen();

  // A collapsable view would exist only while hidden, and each change would reparent the screens.
  return (
    <View collapsable={false} aria-hidden={isSheetOpen} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
