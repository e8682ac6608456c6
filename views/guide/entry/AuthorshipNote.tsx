import type { ReactNode } from "react";
import { YStack } from "tamagui";

import type { Crystal } from "@/api/generated";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { useContactSupport } from "@/hooks/useContactSupport";

export function AuthorshipNote({ crystal }: { crystal: Crystal }): ReactNode {
  const contactSupport = useContactSupport();

  return (
    <YStack alignItems="center" paddingTop={16}>
      <Text variant="small" secondary textAlign="center">
        The guide&apos;s text was written by an AI model, and may contain mistakes.
      </Text>
      <TextLink
        label="Suggest a correction"
        onPress={() => contactSupport(`Guide correction: ${crystal.name}`)}
      />
    </YStack>
  );
}
