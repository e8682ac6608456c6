import type { ReactNode } from "react";

import type { TouchableProps } from "./Touchable";
import { TouchableCard } from "./TouchableCard";

type SelectableCardProps = TouchableProps & { role: "checkbox" | "radio"; isSelected: boolean };

export function SelectableCard({ isSelected, ...touchableProps }: SelectableCardProps): ReactNode {
  return (
    <TouchableCard
      aria-checked={isSelected}
      alignItems="center"
      padding={8}
      borderWidth={2}
      borderColor={isSelected ? "$selectedBorder" : "$surface"}
      backgroundColor={isSelected ? "$selectedBackground" : "$surface"}
      {...touchableProps}
    />
  );
}
