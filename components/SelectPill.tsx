import { type ReactNode, useState } from "react";

import type { IconName } from "./Icon";
import type { SelectOption } from "./OptionList";
import { ScopePill } from "./ScopePill";
import { SelectSheet } from "./SelectSheet";

interface SelectPillProps<Value> {
  /** What the pill chooses, for screen readers. */
  label: string;
  sheetTitle?: string;
  icon?: IconName;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A ScopePill with the sheet of its options. */
export function SelectPill<Value>({
  label,
  sheetTitle = label,
  icon,
  options,
  value,
  onChange,
}: SelectPillProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ScopePill
        label={label}
        icon={icon}
        value={options.find((option) => option.value === value)?.label ?? ""}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet
        title={sheetTitle}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={options}
        selectedValues={[value]}
        onSelect={onChange}
      />
    </>
  );
}
