import type { ReactNode } from "react";

import { ItemForm } from "./ItemForm";
import { useIdentificationPhotos } from "./useIdentificationPhotos";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useItems } from "@/hooks/items";

const formSkeleton = (
  <Skeleton>
    <SkeletonBlock width={116} height={116} />
    <SkeletonBlock height="$control" />
    <SkeletonBlock height="$control" />
    <SkeletonBlock height="$control" />
  </Skeleton>
);

export function ItemEditScreen({ route }: ScreenProps<"ItemEdit">): ReactNode {
  const { itemId, ...prefill } = route.params ?? {};
  const itemsQuery = useItems();
  const photosQuery = useIdentificationPhotos(prefill.identificationId);
  const latestCurrency = itemsQuery.data?.find(({ currency }) => currency !== "")?.currency;

  return (
    <Screen>
      <StackHeader isModal title={itemId ? "Edit stone" : "Add a stone"} />
      <QueryView query={itemsQuery} skeleton={formSkeleton}>
        {(items) => (
          <QueryView query={photosQuery} skeleton={formSkeleton}>
            {(photos) => (
              <ItemForm
                initialItem={items.find(({ id }) => id === itemId)}
                prefill={{ ...prefill, photos, currency: latestCurrency }}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
