import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { Badge, type BadgeProps } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

export const THUMBNAIL_SIZE = 44;
export const CONTENT_ROW_GAP = 6;

interface ContentRowProps {
  title: string;
  description: string;
  /** Fills a square of THUMBNAIL_SIZE. */
  thumbnail: ReactNode;
  /** Marks a row that collectors do not see, or that needs work. */
  status?: Pick<BadgeProps, "label" | "icon">;
  onPress: () => void;
}

export function ContentRow({
  title,
  description,
  thumbnail,
  status,
  onPress,
}: ContentRowProps): ReactNode {
  return (
    <Touchable
      aria-label={[title, status?.label, description].filter(Boolean).join(". ")}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={12}
      padding={10}
      borderRadius="$card"
      backgroundColor="$surface"
    >
      <View width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius="$photo" overflow="hidden">
        {thumbnail}
      </View>
      <YStack flex={1}>
        <Text bold numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" secondary numberOfLines={2}>
          {description}
        </Text>
        {status && (
          <XStack paddingTop={4}>
            <Badge {...status} isCompact fill="$warningBackground" />
          </XStack>
        )}
      </YStack>
      <Icon name="chevron-forward" size={16} colour="$textSecondary" />
    </Touchable>
  );
}
