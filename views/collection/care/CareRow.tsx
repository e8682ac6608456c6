import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { YStack } from "tamagui";

import type { CareEntry } from "./careGroups";

import { Text } from "@/components/Text";
import { Thumbnail } from "@/components/Thumbnail";
import { TouchableCard } from "@/components/TouchableCard";
import { CareBadges } from "@/components/crystals/CareBadges";
import { ItemImage } from "@/components/items/ItemImage";
import { getItemName } from "@/components/items/itemNames";

export function CareRow({ item, crystal, warnings, risks }: CareEntry): ReactNode {
  const navigation = useNavigation();
  const isAtRisk = risks.length > 0;

  return (
    <TouchableCard
      onPress={() => navigation.navigate("ItemDetail", { itemId: item.id })}
      marginBottom="$grid"
      padding={10}
      borderWidth={1}
      borderColor={isAtRisk ? "$dangerText" : "$surface"}
    >
      <Thumbnail size={54}>
        <ItemImage item={item} crystal={crystal} />
      </Thumbnail>
      <YStack flex={1} gap={5}>
        <YStack>
          <Text bold>{getItemName(item, crystal)}</Text>
          {isAtRisk && (
            <Text variant="small" color="$dangerText">
              {risks.join(" ")}
            </Text>
          )}
        </YStack>
        <CareBadges notes={warnings} isCompact />
      </YStack>
    </TouchableCard>
  );
}
