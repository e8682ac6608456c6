import type { ReactNode } from "react";

import { ItemDetails } from "./ItemDetails";
import { MissingItem } from "./MissingItem";

import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { formatCatalogueNumber } from "@/components/items/itemNames";
import type { ScreenProps } from "@/constants/routes";
import { useItems } from "@/hooks/items";
import { useIsOffline } from "@/hooks/useIsOffline";

export function ItemDetailScreen({ navigation, route }: ScreenProps<"ItemDetail">): ReactNode {
  const { itemId } = route.params;
  const item = useItems().data?.find(({ id }) => id === itemId);
  const isOffline = useIsOffline();

  if (!item) {
    return (
      <Screen>
        <StackHeader />
        <MissingItem />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={formatCatalogueNumber(item)}>
        <IconButton
          icon="pencil"
          label="Edit"
          disabled={isOffline}
          onPress={() => navigation.navigate("ItemEdit", { itemId })}
        />
      </StackHeader>
      <ItemDetails item={item} />
    </Screen>
  );
}
