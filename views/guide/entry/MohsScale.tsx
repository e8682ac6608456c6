import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import type { Crystal } from "@/api/generated";
import { Text } from "@/components/Text";
import { formatHardness } from "@/utils/crystalFacts";

const MOHS_STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const STEP_WIDTH_PERCENT = 100 / MOHS_STEPS.length;
const MARKER_SIZE = 16;

/** Each number is centred in its step, so a hardness of 1 lies half a step from the left. */
function calculateOffsetPercent(hardness: number): number {
  return (hardness - 0.5) * STEP_WIDTH_PERCENT;
}

export function MohsScale({ crystal }: { crystal: Crystal }): ReactNode {
  const hardness = formatHardness(crystal);

  return (
    <YStack gap={8} paddingVertical={10}>
      <Text>
        <Text bold>{hardness}</Text> on the Mohs scale
      </Text>
      <YStack aria-hidden gap={4}>
        <View height={MARKER_SIZE} justifyContent="center">
          <View height={6} borderRadius="$pill" backgroundColor="$inputBackground" />
          <View
            position="absolute"
            left={`${calculateOffsetPercent(crystal.hardnessMin)}%`}
            right={`${100 - calculateOffsetPercent(crystal.hardnessMax)}%`}
            height={MARKER_SIZE}
            marginHorizontal={-MARKER_SIZE / 2}
            borderRadius="$pill"
            backgroundColor="$confidenceBar"
          />
        </View>
        <XStack>
          {MOHS_STEPS.map((step) => (
            <Text
              key={step}
              variant="small"
              secondary
              allowFontScaling={false}
              flex={1}
              textAlign="center"
            >
              {step}
            </Text>
          ))}
        </XStack>
        <XStack justifyContent="space-between">
          <Text variant="small" secondary>
            Talc
          </Text>
          <Text variant="small" secondary>
            Diamond
          </Text>
        </XStack>
      </YStack>
    </YStack>
  );
}
