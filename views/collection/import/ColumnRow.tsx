import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { FIELD_OPTIONS } from "./columnFields";

import type { ImportColumn } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

export function ColumnRow({
  column,
  onPress,
}: {
  column: ImportColumn;
  onPress: () => void;
}): ReactNode {
  const header = column.header || "No heading";
  const { label } = FIELD_OPTIONS[column.field];

  return (
    <Touchable
      aria-label={`${header}: ${label}`}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={12}
      paddingVertical={9}
    >
      <YStack flex={1} minWidth="35%">
        <Text bold numberOfLines={2}>
          {header}
        </Text>
        <Text variant="small" secondary numberOfLines={1}>
          {column.samples.join(" · ")}
        </Text>
      </YStack>
      <Badge
        label={label}
        trailingIcon="chevron-down"
        fill={column.field === "ignored" ? "$inputBackground" : "$selectedBackground"}
      />
    </Touchable>
  );
}
