import type { ReactNode } from "react";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

interface PhotoSourceButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function PhotoSourceButton({ icon, label, onPress }: PhotoSourceButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`Photo from ${label.toLowerCase()}`}
      onPress={onPress}
      flex={1}
      alignItems="center"
      justifyContent="center"
      gap={6}
      minHeight={114}
      borderRadius="$card"
      backgroundColor="$secondary"
    >
      <Icon name={icon} size={28} />
      <Text variant="small" textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}
