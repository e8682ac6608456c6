import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { View } from "tamagui";

import type { CollectionItem, Crystal } from "@/api/generated";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { ItemImage } from "@/components/items/ItemImage";
import { getItemName } from "@/components/items/itemNames";
import { GRID_GAP } from "@/constants/layout";

interface ItemTileProps {
  item: CollectionItem;
  crystal: Crystal | undefined;
}

export const ItemTile = memo(function ItemTile({ item, crystal }: ItemTileProps): ReactNode {
  const navigation = useNavigation();
  const name = getItemName(item, crystal);

  return (
    <Touchable
      testID="item-tile"
      aria-label={name}
      onPress={() => navigation.navigate("ItemDetail", { itemId: item.id })}
      gap={5}
      paddingHorizontal={GRID_GAP / 2}
      paddingBottom={12}
    >
      <View aspectRatio={1} borderRadius="$photo" overflow="hidden">
        <ItemImage item={item} crystal={crystal} />
      </View>
      <Text variant="small" numberOfLines={2} paddingHorizontal={2}>
        {name}
      </Text>
    </Touchable>
  );
});
