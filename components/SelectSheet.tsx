import type { ReactNode } from "react";

import { OptionList, type OptionListProps } from "./OptionList";
import { Sheet, type SheetProps } from "./Sheet";

/** More rows than this would not fit on a small phone. */
const MAX_SHORT_SHEET_OPTION_COUNT = 6;

interface SelectSheetProps<Value> extends SheetProps, OptionListProps<Value> {
  /** Keeps the sheet open after a choice. `onSelect` then toggles the value. */
  isMultiple?: boolean;
}

export function SelectSheet<Value>({
  title,
  isOpen,
  onClose,
  isMultiple = false,
  onSelect,
  onCreate,
  ...listProps
}: SelectSheetProps<Value>): ReactNode {
  const isTall =
    listProps.searchPlaceholder !== undefined ||
    listProps.options.length > MAX_SHORT_SHEET_OPTION_COUNT;

  function selectValue(value: Value): void {
    onSelect(value);
    if (!isMultiple) onClose();
  }

  function createOption(label: string): void {
    onCreate?.(label);
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} isTall={isTall}>
      <OptionList {...listProps} onSelect={selectValue} onCreate={onCreate && createOption} />
    </Sheet>
  );
}
