import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Text } from "@/components/Text";
import { Thumbnail } from "@/components/Thumbnail";
import { TouchableCard } from "@/components/TouchableCard";

interface TeaserCardProps {
  icon: ReactNode;
  title: string;
  text: string;
  /** An image that fills its parent. */
  thumbnail?: ReactNode;
  onPress: () => void;
}

export function TeaserCard({ icon, title, text, thumbnail, onPress }: TeaserCardProps): ReactNode {
  return (
    <TouchableCard aria-label={`${title}. ${text}`} onPress={onPress}>
      {icon}
      <YStack flex={1}>
        <Text bold>{title}</Text>
        <Text secondary numberOfLines={5}>
          {text}
        </Text>
      </YStack>
      {thumbnail && <Thumbnail size={44}>{thumbnail}</Thumbnail>}
    </TouchableCard>
  );
}
