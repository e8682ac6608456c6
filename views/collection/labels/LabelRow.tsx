import type { ReactNode } from "react";
import { View, YStack } from "tamagui";

import type { CollectionItem, Crystal } from "@/api/generated";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { ItemImage } from "@/components/items/ItemImage";
import { formatCatalogueNumber, getItemName } from "@/components/items/itemNames";

interface LabelRowProps {
  item: CollectionItem;
  crystal: Crystal | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function LabelRow({ item, crystal, isSelected, onPress }: LabelRowProps): ReactNode {
  const name = getItemName(item, crystal);
  const catalogueNumber = formatCatalogueNumber(item);

  return (
    <Touchable
      role="checkbox"
      aria-label={`${name}, ${catalogueNumber}`}
      aria-checked={isSelected}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={10}
      marginBottom="$grid"
      padding={8}
      borderWidth={2}
      borderRadius="$card"
      borderColor={isSelected ? "$selectedBorder" : "$surface"}
      backgroundColor={isSelected ? "$selectedBackground" : "$surface"}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        colour={isSelected ? "$selectedBorder" : "$textSecondary"}
      />
      <YStack flex={1}>
        <Text bold numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" secondary numberOfLines={1}>
          {[catalogueNumber, item.locality].filter(Boolean).join(" · ")}
        </Text>
      </YStack>
      <View width={44} height={44} borderRadius="$photo" overflow="hidden">
        <ItemImage item={item} crystal={crystal} />
      </View>
    </Touchable>
  );
}
