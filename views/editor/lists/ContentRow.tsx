import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Badge, type BadgeProps } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Thumbnail } from "@/components/Thumbnail";
import { TouchableCard } from "@/components/TouchableCard";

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
    <TouchableCard
      aria-label={[title, status?.label, description].filter(Boolean).join(". ")}
      onPress={onPress}
      alignItems="center"
      padding={10}
    >
      <Thumbnail size={THUMBNAIL_SIZE}>{thumbnail}</Thumbnail>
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
    </TouchableCard>
  );
}
