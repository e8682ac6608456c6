import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { YStack } from "tamagui";

import type { CollectionItem } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useIsOffline } from "@/hooks/useIsOffline";

/** For an item with no guide entry, whose hazards are therefore unknown. */
export function IdentifyCard({ item }: { item: CollectionItem }): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <Card gap={12} backgroundColor="$confidenceBackground">
      <YStack gap={2}>
        <Text bold>
          {item.customCrystalName ? "Not linked to the guide" : "What is this stone?"}
        </Text>
        <Text variant="small" secondary>
          Identify it to see how to care for it. Until then, keep it dry and wash your hands after
          holding it.
        </Text>
      </YStack>
      <Button
        label="Identify"
        icon="sparkles"
        variant="surface"
        disabled={isOffline}
        onPress={() => navigation.navigate("IdentifyItem", { itemId: item.id })}
      />
    </Card>
  );
}
