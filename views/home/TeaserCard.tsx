import type { ReactNode } from "react";
import { View, YStack } from "tamagui";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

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
    <Touchable
      aria-label={`${title}. ${text}`}
      onPress={onPress}
      flexDirection="row"
      gap={12}
      padding={14}
      borderRadius="$card"
      backgroundColor="$surface"
    >
      {icon}
      <YStack flex={1}>
        <Text bold>{title}</Text>
        <Text secondary numberOfLines={5}>
          {text}
        </Text>
      </YStack>
      {thumbnail && (
        <View width={44} height={44} borderRadius="$photo" overflow="hidden">
          {thumbnail}
        </View>
      )}
    </Touchable>
  );
}
