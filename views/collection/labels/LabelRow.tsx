import type { ReactNode } from "react";
import { YStack } from "tamagui";

import type { CollectionItem, Crystal } from "@/api/generated";
import { SelectableCard } from "@/components/SelectableCard";
import { SelectionIcon } from "@/components/SelectionIcon";
import { Text } from "@/components/Text";
import { Thumbnail } from "@/components/Thumbnail";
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
    <SelectableCard
      role="checkbox"
      aria-label={`${name}, ${catalogueNumber}`}
      isSelected={isSelected}
      onPress={onPress}
      gap={10}
      marginBottom="$grid"
    >
      <SelectionIcon isSelected={isSelected} />
      <YStack flex={1}>
        <Text bold numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" secondary numberOfLines={1}>
          {[catalogueNumber, item.locality].filter(Boolean).join(" · ")}
        </Text>
      </YStack>
      <Thumbnail size={44}>
        <ItemImage item={item} crystal={crystal} />
      </Thumbnail>
    </SelectableCard>
  );
}
