import type { ReactNode } from "react";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { styled, View } from "tamagui";

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

export const SkeletonBlock = styled(View, {
  minHeight: 14,
  borderRadius: "$photo",
  backgroundColor: "$border",
});

/** A pulsing outline, made of SkeletonBlocks, of the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: 16 }, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}
