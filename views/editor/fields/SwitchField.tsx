import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Switch } from "react-native";
import { XStack, YStack } from "tamagui";

import { Text } from "@/components/Text";
import type { ControlledFieldProps } from "@/components/form/Field";
import { useThemeColour } from "@/hooks/useThemeColour";

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Required<ControlledFieldProps<Values, boolean>>): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const onColour = useThemeColour("$selectedBorder");
  const offColour = useThemeColour("$textSecondary");
  const thumbColour = useThemeColour("$paper");

  return (
    <XStack alignItems="center" gap={12} minHeight="$touch">
      <YStack flex={1}>
        <Text>{label}</Text>
        <Text variant="small" secondary>
          {hint}
        </Text>
      </YStack>
      <Switch
        accessible
        // Unlike View, Switch does not translate `aria-label` for the native view.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: onColour, false: offColour }}
        thumbColor={thumbColour}
      />
    </XStack>
  );
}
