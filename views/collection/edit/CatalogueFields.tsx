import { type ReactNode, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View, XStack, YStack } from "tamagui";

import { buildCurrencyOptions } from "./currencyOptions";
import type { ItemFormControl } from "./itemFormSchema";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";

const FIELD_NAMES = ["locality", "price", "currency", "weightGrams"] as const;

/** Fields that most users skip, collapsed until they are asked for or one of them has an error. */
export function CatalogueFields({ control }: { control: ItemFormControl }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors } = useFormState({ control, name: FIELD_NAMES });
  const currency = useWatch({ control, name: "currency" });

  if (!isExpanded && FIELD_NAMES.some((name) => name in errors)) setIsExpanded(true);

  return (
    <Card gap={12} marginTop={6}>
      <Touchable
        aria-label="Catalogue details"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        flexDirection="row"
        alignItems="center"
        gap={12}
        minHeight="$touch"
      >
        <Icon name="library-outline" />
        <YStack flex={1}>
          <Text bold>Catalogue details</Text>
          <Text variant="small" secondary>
            Locality, price and weight
          </Text>
        </YStack>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} colour="$textSecondary" />
      </Touchable>
      {isExpanded && (
        <>
          <TextField
            control={control}
            name="locality"
            label="Locality"
            placeholder="Mine, region or country"
          />
          <XStack gap={8}>
            <View flex={1}>
              <TextField control={control} name="price" label="Price" inputMode="decimal" />
            </View>
            <View flex={1}>
              <SelectField
                control={control}
                name="currency"
                label="Currency"
                options={buildCurrencyOptions(currency)}
                searchPlaceholder="Search currencies"
              />
            </View>
          </XStack>
          <TextField
            control={control}
            name="weightGrams"
            label="Weight in grams"
            inputMode="decimal"
          />
        </>
      )}
    </Card>
  );
}
