import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { SCREEN_MARGIN } from "@/constants/layout";

interface HorizontalListProps {
  gap?: number;
  children: ReactNode;
}

/** A row of chips or cards that starts at the screen margin and scrolls to the screen's edges. */
export function HorizontalList({ gap = 6, children }: HorizontalListProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ gap, paddingHorizontal: SCREEN_MARGIN }}
    >
      {children}
    </ScrollView>
  );
}
