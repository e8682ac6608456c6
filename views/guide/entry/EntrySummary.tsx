import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { KeyFacts } from "./KeyFacts";

import type { Crystal } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";

export function EntrySummary({ crystal }: { crystal: Crystal }): ReactNode {
  return (
    <YStack gap={12}>
      <YStack gap={4}>
        <XStack flexWrap="wrap" alignItems="center" columnGap="$grid" rowGap={4}>
          <Text role="heading" variant="pageTitle" flexGrow={1} flexShrink={1}>
            {crystal.name}
          </Text>
          {crystal.isManMade && <Badge icon="flask" label="Man-made" fill="$warningBackground" />}
          {crystal.identifiable && (
            <Badge
              icon="aperture"
              label="Identifiable by photo"
              fill="$confidenceBackground"
              colour="$confidenceText"
            />
          )}
        </XStack>
        <Text secondary>{crystal.summary}</Text>
      </YStack>
      <KeyFacts crystal={crystal} />
      <Text>{crystal.description}</Text>
      {crystal.aliases.length > 0 && (
        <Text variant="small" secondary>
          Also called {crystal.aliases.join(", ")}
        </Text>
      )}
    </YStack>
  );
}
