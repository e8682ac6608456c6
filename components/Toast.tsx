import { type ReactNode, useEffect } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { View } from "tamagui";

import { Text } from "./Text";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { hideToast, useToastStore } from "@/stores/toast";

const TOAST_DURATION_MS = 4000;
/** Clears the highest controls at the bottom of a screen: the camera's, above the tab bar. */
const BOTTOM_OFFSET = 176;

export function Toast(): ReactNode {
  // Each `showToast` makes a new state object, so a repeated message restarts the timer.
  const toast = useToastStore();
  const { message } = toast;
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  useEffect(() => {
    if (toast.message === null) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (message === null) return null;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{
        position: "absolute",
        bottom: insets.bottom + BOTTOM_OFFSET,
        width: "100%",
        pointerEvents: "none",
      }}
    >
      <View
        role="status"
        alignSelf="center"
        maxWidth="90%"
        paddingHorizontal={16}
        paddingVertical={11}
        borderRadius="$card"
        backgroundColor="$text"
        boxShadow="0 3px 10px $shadow"
        transition="dialog"
        enterStyle={{ opacity: 0, y: 16 }}
      >
        <Text color="$background" textAlign="center">
          {message}
        </Text>
      </View>
    </KeyboardStickyView>
  );
}
