import type { ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ScopePillProps {
  /** What the pill chooses, for screen readers. */
  label: string;
  value: string;
  icon?: IconName;
  onPress: () => void;
}

/** Shows the current scope of a list, and opens the sheet that changes it. */
export function ScopePill({ label, value, icon, onPress }: ScopePillProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      flexDirection="row"
      flexShrink={1}
      alignItems="center"
      gap={5}
      minHeight="$touch"
      paddingHorizontal={14}
      borderRadius="$control"
      backgroundColor="$accent"
    >
      {icon && <Icon name={icon} size={16} />}
      <Text bold flexShrink={1} numberOfLines={1}>
        {value}
      </Text>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}
