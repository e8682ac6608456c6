import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { View, YStack } from "tamagui";

import { calculateFrameSize } from "./frameGeometry";

import { Text } from "@/components/Text";

const CORNER_RADIUS = 16;
/** Puts the corner marks on the scrim, where a white background cannot hide them. */
const CORNER_OFFSET = 7;
const CORNER_ROTATIONS = ["0deg", "90deg", "180deg", "270deg"] as const;

export interface FrameOverlayProps {
  instruction: string;
  hint: string;
}

/** Dims its parent around a centred square, which is the part of the image that is sent. */
export function FrameOverlay({ instruction, hint }: FrameOverlayProps): ReactNode {
  const windowSize = useWindowDimensions();
  const frameSize = calculateFrameSize(windowSize);
  // A border this wide reaches every edge of the parent, and leaves a rounded hole.
  const scrimWidth = Math.round(windowSize.height / 2);

  return (
    <YStack
      position="absolute"
      inset={0}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      pointerEvents="none"
    >
      <View
        width={frameSize + 2 * scrimWidth}
        height={frameSize + 2 * scrimWidth}
        borderWidth={scrimWidth}
        borderRadius={scrimWidth + CORNER_RADIUS}
        borderColor="$scrim"
        // iOS then draws the border as a layer instead of a bitmap of this size.
        overflow="hidden"
      />
      {CORNER_ROTATIONS.map((rotation) => (
        <View
          key={rotation}
          position="absolute"
          width={frameSize + 2 * CORNER_OFFSET}
          height={frameSize + 2 * CORNER_OFFSET}
          rotate={rotation}
        >
          <View
            width={36}
            height={36}
            borderTopWidth={3}
            borderLeftWidth={3}
            borderTopLeftRadius={CORNER_RADIUS + CORNER_OFFSET}
            borderColor="$mediaText"
          />
        </View>
      ))}
      <YStack position="absolute" top="50%" left={12} right={12} marginTop={frameSize / 2 + 20}>
        <Text bold color="$mediaText" textAlign="center" maxFontSizeMultiplier={1.3}>
          {instruction}
        </Text>
        <Text variant="small" color="$mediaText" textAlign="center" maxFontSizeMultiplier={1.3}>
          {hint}
        </Text>
      </YStack>
    </YStack>
  );
}
