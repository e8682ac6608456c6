import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View, YStack } from "tamagui";

import type { CareEntry } from "./careGroups";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { CareBadges } from "@/components/crystals/CareBadges";
import { ItemImage } from "@/components/items/ItemImage";
import { getItemName } from "@/components/items/itemNames";

export function CareRow({ item, crystal, warnings, risks }: CareEntry): ReactNode {
  const navigation = useNavigation();
  const isAtRisk = risks.length > 0;

  return (
    <Touchable
      onPress={() => navigation.navigate("ItemDetail", { itemId: item.id })}
      flexDirection="row"
      gap={12}
      marginBottom="$grid"
      padding={10}
      borderWidth={1}
      borderRadius="$card"
      borderColor={isAtRisk ? "$dangerText" : "$surface"}
      backgroundColor="$surface"
    >
      <View width={54} height={54} borderRadius="$photo" overflow="hidden">
        <ItemImage item={item} crystal={crystal} />
      </View>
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
    </Touchable>
  );
}
