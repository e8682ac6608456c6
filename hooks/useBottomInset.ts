import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The space that content leaves for the home indicator. On a tab, the tab bar leaves it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return isInTab ? 0 : insets.bottom;
}
