import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Text } from "./Text";
import { TextLink } from "./TextLink";

interface SectionProps {
  title: string;
  link?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, link, children }: SectionProps): ReactNode {
  return (
    <YStack>
      <XStack alignItems="center" justifyContent="space-between" gap={12} minHeight={36}>
        <Text role="heading" variant="sectionLabel" flexShrink={1}>
          {title}
        </Text>
        {link && <TextLink {...link} justifyContent="flex-end" />}
      </XStack>
      <YStack gap={8}>{children}</YStack>
    </YStack>
  );
}
