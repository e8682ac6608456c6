import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import type { DatePickerProps } from "./Services";

/** An inline calendar on iOS. On Android, a dialog that opens on mount and closes on a choice. */
export function NativeDatePicker({ onChange, onClose, ...dateProps }: DatePickerProps): ReactNode {
  const isDialog = Platform.OS === "android";

  return (
    <DateTimePicker
      {...dateProps}
      mode="date"
      display={isDialog ? "default" : "inline"}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(date);
      }}
      onDismiss={onClose}
    />
  );
}
