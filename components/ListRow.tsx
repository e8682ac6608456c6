import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Text } from "./Text";
import { Thumbnail } from "./Thumbnail";
import { Touchable, type TouchableProps } from "./Touchable";

type ListRowProps = TouchableProps & {
  title: string;
  titleAccessory?: ReactNode;
  description?: string;
  /** An image that fills its parent. */
  thumbnail?: ReactNode;
};

/** A bold title over grey facts, with a thumbnail on the right. */
export function ListRow({
  title,
  titleAccessory,
  description,
  thumbnail,
  ...touchableProps
}: ListRowProps): ReactNode {
  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      gap={12}
      minHeight="$control"
      paddingVertical={8}
      {...touchableProps}
    >
      <YStack flex={1}>
        <XStack alignItems="center" gap={5}>
          <Text bold flexShrink={1}>
            {title}
          </Text>
          {titleAccessory}
        </XStack>
        {description ? (
          <Text variant="small" secondary>
            {description}
          </Text>
        ) : null}
      </YStack>
      {thumbnail && <Thumbnail size={48}>{thumbnail}</Thumbnail>}
    </Touchable>
  );
}
