import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Keyboard, Platform } from "react-native";
import { View, XStack } from "tamagui";

import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { SheetScrollView } from "../SheetScrollView";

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
  const selectedDate = value ? parseCalendarDate(value) : new Date();

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  function selectDate(date: Date): void {
    onChange(toCalendarDate(date));
  }

  // The iOS calendar opens with today selected, and reports no tap on the selected day.
  function confirmDate(): void {
    selectDate(selectedDate);
    closePicker();
  }

  const picker = (
    <DatePicker
      value={selectedDate}
      maximumDate={maximumDate}
      onChange={selectDate}
      onClose={closePicker}
    />
  );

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
            onPress={openPicker}
            onClear={() => onChange(null)}
          />
        </View>
        {!value && (
          <Button label="Today" variant="neutral" onPress={() => selectDate(new Date())} />
        )}
      </XStack>
      {/* Android's picker is a dialog. The iOS calendar needs the whole width of a small phone. */}
      {Platform.OS === "android" ? (
        isOpen && picker
      ) : (
        <Sheet title={label} isOpen={isOpen} onClose={closePicker}>
          <SheetScrollView>
            <View alignItems="center">{picker}</View>
            <Button label="Done" marginTop={8} marginHorizontal="$screen" onPress={confirmDate} />
          </SheetScrollView>
        </Sheet>
      )}
    </Field>
  );
}
