import type { ReactNode } from "react";

import { Touchable, type TouchableProps } from "./Touchable";

type RadioCardProps = TouchableProps & { isSelected: boolean };

/** One of several cards to choose from. The chosen one is green. */
export function RadioCard({ isSelected, ...touchableProps }: RadioCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      flexDirection="row"
      alignItems="center"
      gap={12}
      padding={8}
      paddingRight={12}
      borderWidth={2}
      borderRadius="$card"
      borderColor={isSelected ? "$selectedBorder" : "$surface"}
      backgroundColor={isSelected ? "$selectedBackground" : "$surface"}
      {...touchableProps}
    />
  );
}
