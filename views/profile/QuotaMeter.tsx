import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import type { Quota } from "./summariseQuotas";

import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";

export function QuotaMeter({ label, value, fraction, note }: Quota & { label: string }): ReactNode {
  return (
    <YStack accessible gap={5}>
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8}>
        <Text>{label}</Text>
        <Text bold color="$confidenceText">
          {value}
        </Text>
      </XStack>
      {fraction !== undefined && <ProgressBar fraction={fraction} />}
      {note ? (
        <Text variant="small" secondary>
          {note}
        </Text>
      ) : null}
    </YStack>
  );
}
