import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Text } from "@/components/Text";
import { buildSelectOptions } from "@/utils/buildSelectOptions";

interface ConventionQuestionProps<Value extends string> {
  question: string;
  labels: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ConventionQuestion<Value extends string>({
  question,
  labels,
  value,
  onChange,
}: ConventionQuestionProps<Value>): ReactNode {
  return (
    <Card gap={2} paddingBottom={8} backgroundColor="$accentSubtle">
      <Text bold>{question}</Text>
      <XStack role="radiogroup" aria-label={question} flexWrap="wrap" columnGap="$grid">
        {buildSelectOptions(labels).map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </XStack>
    </Card>
  );
}
