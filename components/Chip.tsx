import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "./Badge";
import { Touchable } from "./Touchable";

interface ChipProps extends BadgeProps {
  /** Set for a chip that toggles; leave out for one that performs an action. */
  isSelected?: boolean;
  role?: "button" | "checkbox" | "radio";
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({
  isSelected,
  role = isSelected === undefined ? "button" : "checkbox",
  disabled,
  onPress,
  icon,
  fill = "$surface",
  ...badgeProps
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={badgeProps.label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      flexShrink={1}
      minHeight="$touch"
      justifyContent="center"
    >
      <Badge
        {...badgeProps}
        icon={isSelected ? "checkmark" : icon}
        fill={isSelected ? "$selectedBackground" : fill}
      />
    </Touchable>
  );
}
