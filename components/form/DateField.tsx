import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Keyboard } from "react-native";
import { View, XStack } from "tamagui";

import { Button } from "../Button";

import { type ControlledFieldProps, Field } from "./Field";
import { PickerButton } from "./PickerButton";

import { useServices } from "@/services/Services";
import { formatDate, parseCalendarDate, toCalendarDate } from "@/utils/dates";

interface DateFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  string | null
> {
  maximumDate?: Date;
}

/** Edits a calendar date, held as YYYY-MM-DD or null. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  maximumDate,
}: DateFieldProps<Values>): ReactNode {
  const { DatePicker } = useServices();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectDate(date: Date): void {
    onChange(toCalendarDate(date));
  }

  return (
    <Field ref={ref} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <XStack gap={8}>
        <View flex={1}>
          <PickerButton
            label={label}
            icon="calendar-outline"
            valueText={value ? formatDate(value) : ""}
            placeholder="Choose a date"
            isInvalid={fieldState.invalid}
            onPress={togglePicker}
            onClear={() => onChange(null)}
          />
        </View>
        {/* The iOS calendar opens with today selected, and reports no tap on the selected day. */}
        {!value && (
          <Button label="Today" variant="neutral" onPress={() => selectDate(new Date())} />
        )}
      </XStack>
      {isOpen && (
        <DatePicker
          value={value ? parseCalendarDate(value) : new Date()}
          maximumDate={maximumDate}
          onChange={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
