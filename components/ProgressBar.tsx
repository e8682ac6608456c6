import type { ReactNode } from "react";
import { View } from "tamagui";

/** Decorative: the text beside it gives the figure. `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <View aria-hidden borderRadius="$pill" backgroundColor="$border">
      <View
        width={`${fraction * 100}%`}
        height={6}
        borderRadius="$pill"
        backgroundColor="$confidenceBar"
      />
    </View>
  );
}
