import type { ReactNode } from "react";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { View } from "tamagui";

/** A glowing line that sweeps down and up a parent of the given height. */
export function ScanLine({ height }: { height: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) return null;

  return (
    <Animated.View
      style={{
        position: "absolute",
        width: "100%",
        animationName: {
          from: { transform: [{ translateY: 0 }] },
          to: { transform: [{ translateY: height }] },
        },
        animationDuration: 1100,
        animationDirection: "alternate",
        animationIterationCount: "infinite",
        animationTimingFunction: "ease-in-out",
      }}
    >
      <View height={2} backgroundColor="$mediaText" boxShadow="0 0 18px 6px $confidenceBar" />
    </Animated.View>
  );
}
