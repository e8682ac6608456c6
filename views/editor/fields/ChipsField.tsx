import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { XStack } from "tamagui";

import { Chip } from "@/components/Chip";
import { type ControlledFieldProps, Field } from "@/components/form/Field";
import { buildSelectOptions } from "@/utils/buildSelectOptions";
import { toggleValue } from "@/utils/toggleValue";

interface ChipsFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  string | string[]
> {
  optionLabels: Record<string, string>;
}

/** Chooses one option, or any number of them when the field holds an array. */
export function ChipsField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optionLabels,
}: ChipsFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const isMultiple = Array.isArray(value);
  const selectedValues: unknown[] = isMultiple ? value : [value];

  return (
    <Field ref={ref} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <XStack
        role={isMultiple ? "group" : "radiogroup"}
        aria-label={label}
        flexWrap="wrap"
        columnGap={6}
        marginVertical={-4}
      >
        {buildSelectOptions(optionLabels).map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? "checkbox" : "radio"}
            label={option.label}
            fill="$inputBackground"
            isSelected={selectedValues.includes(option.value)}
            onPress={() =>
              onChange(isMultiple ? toggleValue(selectedValues, option.value) : option.value)
            }
          />
        ))}
      </XStack>
    </Field>
  );
}
