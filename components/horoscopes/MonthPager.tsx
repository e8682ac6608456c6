import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { IconButton } from "../IconButton";
import { SelectPill } from "../SelectPill";

import { formatMonth } from "@/utils/dates";

interface MonthPagerProps {
  /** YYYY-MM, newest first. */
  months: string[];
  month: string;
  onChange: (month: string) => void;
}

export function MonthPager({ months, month, onChange }: MonthPagerProps): ReactNode {
  const previousMonth = months.find((candidate) => candidate < month);
  const nextMonth = months.findLast((candidate) => candidate > month);

  return (
    <XStack alignItems="center" paddingLeft="$screen" paddingRight={15} paddingBottom={6}>
      <SelectPill
        label="Month"
        sheetTitle="Choose a month"
        icon="moon"
        options={months.map((value) => ({ value, label: formatMonth(value) }))}
        value={month}
        onChange={onChange}
      />
      <IconButton
        icon="chevron-back"
        label="Previous month"
        marginLeft="auto"
        disabled={!previousMonth}
        onPress={() => previousMonth && onChange(previousMonth)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={!nextMonth}
        onPress={() => nextMonth && onChange(nextMonth)}
      />
    </XStack>
  );
}
