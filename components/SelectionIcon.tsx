import type { ReactNode } from "react";

import { Icon } from "./Icon";

export function SelectionIcon({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      name={isSelected ? "checkmark-circle" : "ellipse-outline"}
      size={24}
      colour={isSelected ? "$selectedBorder" : "$textSecondary"}
    />
  );
}
