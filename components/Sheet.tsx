import { type ReactNode, useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Sheet as TamaguiSheet, XStack, YStack } from "tamagui";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

const TALL_HEIGHT_PERCENT = 85;

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

interface SheetLayoutProps extends SheetProps {
  /** A tall sheet holds a list or a field. Any other is as high as its content. */
  isTall?: boolean;
  children: ReactNode;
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

  const onBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", onBackPress);
    return () => {
      subscription.remove();
      Keyboard.dismiss();
    };
  }, [isOpen]);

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
          flex={isTall ? 1 : undefined}
          paddingBottom={insets.bottom + 8}
        >
          <XStack alignItems="center" gap={8} padding={12} paddingLeft="$screen">
            <Text role="heading" variant="cardTitle" flex={1}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </XStack>
          {children}
        </YStack>
      </TamaguiSheet.Frame>
    </TamaguiSheet>
  );
}
