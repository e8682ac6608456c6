import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <XStack role="tablist" flexWrap="wrap" borderRadius="$control" backgroundColor="$surface">
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          flexGrow={1}
          alignItems="center"
          justifyContent="center"
          minHeight="$touch"
          paddingHorizontal={2}
          borderWidth={3}
          borderColor="$surface"
          borderRadius="$control"
          backgroundColor={option.value === value ? "$accent" : "transparent"}
        >
          <Text variant="small" bold={option.value === value}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </XStack>
  );
}
