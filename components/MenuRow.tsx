import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface MenuRowProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  description,
  isDestructive = false,
  disabled,
  accessory = <Icon name="chevron-forward" size={16} colour="$textSecondary" />,
  onPress,
}: MenuRowProps): ReactNode {
  const colour = isDestructive ? "$dangerText" : "$text";

  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={12}
      minHeight="$control"
      paddingVertical={8}
    >
      <Icon name={icon} colour={colour} />
      <YStack flex={1}>
        <Text color={colour}>{label}</Text>
        {description ? (
          <Text variant="small" secondary>
            {description}
          </Text>
        ) : null}
      </YStack>
      {accessory}
    </Touchable>
  );
}
