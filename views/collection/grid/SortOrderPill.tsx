import { type ReactNode, useState } from "react";

import type { SortOrder } from "./itemSearch";

import { ScopePill } from "@/components/ScopePill";
import { SelectSheet } from "@/components/SelectSheet";
import { buildSelectOptions } from "@/utils/buildSelectOptions";

const SORT_ORDER_LABELS: Record<SortOrder, string> = { newest: "Newest", name: "Name" };

interface SortOrderPillProps {
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortOrderPill({ sortOrder, onChange }: SortOrderPillProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ScopePill
        label="Sort by"
        value={SORT_ORDER_LABELS[sortOrder]}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title="Sort by"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={buildSelectOptions(SORT_ORDER_LABELS)}
        selectedValues={[sortOrder]}
        onSelect={onChange}
      />
    </>
  );
}
