import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Icon, type IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";
import { TouchableCard } from "@/components/TouchableCard";

interface RefinementCardProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

export function RefinementCard({
  icon,
  title,
  description,
  onPress,
}: RefinementCardProps): ReactNode {
  return (
    <TouchableCard
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      alignItems="center"
      padding={12}
      backgroundColor="$confidenceBackground"
    >
      <IconCircle icon={icon} fill="$surface" colour="$confidenceText" />
      <YStack flex={1}>
        <Text bold>{title}</Text>
        <Text variant="small" secondary>
          {description}
        </Text>
      </YStack>
      <Icon name="chevron-forward" size={18} />
    </TouchableCard>
  );
}
