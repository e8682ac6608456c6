import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { SelectOption } from "../OptionList";
import { SelectSheet } from "../SelectSheet";

import { type ControlledFieldProps, Field } from "./Field";
import { PickerButton } from "./PickerButton";

interface SelectFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  string | null
> {
  options: readonly SelectOption<string>[];
  placeholder?: string;
  searchPlaceholder?: string;
  emptyContent?: ReactNode;
  /** Offers a button that sets the value to null. */
  isNullable?: boolean;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  placeholder,
  isNullable = false,
  ...sheetProps
}: SelectFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field ref={ref} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label ?? ""}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isNullable ? () => onChange(null) : undefined}
      />
      <SelectSheet<string>
        {...sheetProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        selectedValues={[value]}
        onSelect={onChange}
      />
    </Field>
  );
}
