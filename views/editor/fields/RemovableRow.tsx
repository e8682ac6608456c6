import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Icon, type IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";

interface RemovableRowProps {
  icon: IconName;
  title: string;
  onRemove: () => void;
  children: ReactNode;
}

/** The fields of one row of a RowListField. */
export function RemovableRow({ icon, title, onRemove, children }: RemovableRowProps): ReactNode {
  return (
    <YStack borderRadius="$control" borderWidth={1} borderColor="$border" overflow="hidden">
      <XStack alignItems="center" gap={8} paddingLeft={12} backgroundColor="$accentSubtle">
        <Icon name={icon} size={16} />
        <Text role="heading" bold flex={1}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label={`Remove ${title.toLowerCase()}`}
          variant="plain"
          onPress={onRemove}
        />
      </XStack>
      <YStack gap={12} padding={12}>
        {children}
      </YStack>
    </YStack>
  );
}
