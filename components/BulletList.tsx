import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Text } from "./Text";

interface BulletListProps {
  title: string;
  items: readonly string[];
}

/** Renders nothing when `items` is empty. */
export function BulletList({ title, items }: BulletListProps): ReactNode {
  if (items.length === 0) return null;

  return (
    <YStack gap={4}>
      <Text variant="small" secondary>
        {title}
      </Text>
      {items.map((item) => (
        <XStack key={item} gap={8}>
          <Text aria-hidden secondary>
            •
          </Text>
          <Text flex={1}>{item}</Text>
        </XStack>
      ))}
    </YStack>
  );
}
