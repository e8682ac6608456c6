import { type ReactNode, useState } from "react";
import { XStack } from "tamagui";

import { IconButton } from "../IconButton";
import { ScopePill } from "../ScopePill";
import { SelectSheet } from "../SelectSheet";

import { formatMonth } from "@/utils/dates";

interface MonthPagerProps {
  /** YYYY-MM, newest first. */
  months: string[];
  month: string;
  onChange: (month: string) => void;
}

export function MonthPager({ months, month, onChange }: MonthPagerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const previousMonth = months.find((candidate) => candidate < month);
  const nextMonth = months.findLast((candidate) => candidate > month);

  return (
    <XStack alignItems="center" paddingLeft="$screen" paddingRight={15} paddingBottom={6}>
      <ScopePill
        label="Month"
        icon="moon"
        value={formatMonth(month)}
        onPress={() => setIsSheetOpen(true)}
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
      <SelectSheet
        title="Choose a month"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={months.map((value) => ({ value, label: formatMonth(value) }))}
        selectedValues={[month]}
        onSelect={onChange}
      />
    </XStack>
  );
}
