import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { LABELS, type CrystalFieldsProps } from "../crystalFormSchema";

import { Text } from "@/components/Text";
import { TextField } from "@/components/form/TextField";

interface RangeFieldsProps extends CrystalFieldsProps {
  quantity: "hardness" | "specificGravity";
  hint: string;
}

export function RangeFields({ control, quantity, hint }: RangeFieldsProps): ReactNode {
  const names = [`${quantity}Min`, `${quantity}Max`] as const;

  return (
    <YStack gap={5}>
      <XStack gap={8}>
        {names.map((name) => (
          <View key={name} flex={1}>
            <TextField control={control} name={name} label={LABELS[name]} inputMode="decimal" />
          </View>
        ))}
      </XStack>
      <Text variant="small" secondary>
        {hint}
      </Text>
    </YStack>
  );
}
