import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, use, useEffect, useEffectEvent } from "react";
import { type GestureResponderEvent, Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Sheet as TamaguiSheet, XStack, YStack } from "tamagui";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBackButton } from "@/hooks/useBackButton";
import { registerOpenSheet } from "@/stores/sheets";

const TALL_HEIGHT_PERCENT = 85;

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

interface SheetLayoutProps extends SheetProps {
  /** A tall sheet holds a list or a field. Any other is as high as its content, up to that. */
  isTall?: boolean;
  children: ReactNode;
}

/** Leaves a drag on the content to its scroll view, so that only the header drags the sheet. */
function stopDragPropagation(event: GestureResponderEvent): boolean {
  event.stopPropagation();
  return false;
}

/** On phones the children render at the root, so they cannot read their screen's React context. */
export function Sheet({
  title,
  isOpen,
  onClose,
  isTall = false,
  children,
}: SheetLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const navigation = use(NavigationContext);
  const closeSheet = useEffectEvent(() => onClose());

  useAnnouncement(isOpen ? title : null);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    const unregisterSheet = registerOpenSheet();
    // A deep link or a finished request can change the screen under the sheet.
    const removeBlurListener = navigation?.addListener("blur", closeSheet);
    return () => {
      removeBlurListener?.();
      unregisterSheet();
      Keyboard.dismiss();
    };
  }, [isOpen, navigation]);

  return (
    <TamaguiSheet
      modal
      open={isOpen}
      onOpenChange={(open: boolean) => !open && onClose()}
      snapPointsMode={isTall ? "percent" : "fit"}
      snapPoints={isTall ? [TALL_HEIGHT_PERCENT] : undefined}
      transition="sheet"
      dismissOnSnapToBottom
      unmountChildrenWhenHidden
    >
      <TamaguiSheet.Overlay
        backgroundColor="$scrim"
        transition="sheet"
        enterStyle={{ opacity: 0 }}
        exitStyle={{ opacity: 0 }}
      />
      <TamaguiSheet.Frame
        borderTopLeftRadius="$card"
        borderTopRightRadius="$card"
        backgroundColor="$surface"
      >
        <YStack
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          flex={isTall ? 1 : undefined}
          maxHeight={isTall ? undefined : (windowHeight * TALL_HEIGHT_PERCENT) / 100}
          paddingBottom={insets.bottom + 8}
        >
          <XStack alignItems="center" gap={8} padding={12} paddingLeft="$screen">
            <Text role="heading" variant="cardTitle" flex={1}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </XStack>
          <View
            onMoveShouldSetResponder={stopDragPropagation}
            style={{ flexGrow: isTall ? 1 : 0, flexShrink: 1 }}
          >
            {children}
          </View>
        </YStack>
      </TamaguiSheet.Frame>
    </TamaguiSheet>
  );
}
