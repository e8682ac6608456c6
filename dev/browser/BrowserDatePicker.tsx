import type { ReactNode } from "react";

import type { DatePickerProps } from "@/services/Services";
import { parseCalendarDate, toCalendarDate } from "@/utils/dates";

export function BrowserDatePicker({ value, maximumDate, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={toCalendarDate(value)}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={({ target }) => target.value && onChange(parseCalendarDate(target.value))}
      style={{ padding: 12, border: 0, borderRadius: 12, colorScheme: "light dark", fontSize: 15 }}
    />
  );
}
