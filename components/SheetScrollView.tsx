import type { ReactNode } from "react";
import { ScrollView } from "react-native";

/** Unlike CSS, Yoga lets a growing child stretch a sheet to its maximum height. */
export const SHEET_SCROLL_PROPS = {
  alwaysBounceVertical: false,
  keyboardShouldPersistTaps: "handled",
  style: { flexGrow: 0 },
} as const;

/** A sheet's content, which scrolls when it does not fit. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView {...SHEET_SCROLL_PROPS}>{children}</ScrollView>;
}
