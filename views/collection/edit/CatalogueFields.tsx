import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View, XStack } from "tamagui";

import { buildCurrencyOptions } from "./currencyOptions";
import type { ItemFormControl } from "./itemFormSchema";

import { CollapsibleFieldGroup } from "@/components/form/CollapsibleFieldGroup";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";

/** Fields that most users skip. */
export function CatalogueFields({ control }: { control: ItemFormControl }): ReactNode {
  const currency = useWatch({ control, name: "currency" });

  return (
    <CollapsibleFieldGroup
      control={control}
      names={["locality", "price", "currency", "weightGrams"]}
      icon="library-outline"
      title="Catalogue details"
      description="Locality, price and weight"
    >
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
      <TextField control={control} name="weightGrams" label="Weight in grams" inputMode="decimal" />
    </CollapsibleFieldGroup>
  );
}
