import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => subscription.remove();
  }, [isEnabled]);
}
