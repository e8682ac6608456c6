import type { ReactNode } from "react";

import { NoItemsState } from "../NoItemsState";

import { CareList } from "./CareList";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useCrystals } from "@/hooks/crystals";
import { useItems } from "@/hooks/items";

export function CareScreen(): ReactNode {
  const itemsQuery = useItems();
  const guideQuery = useCrystals();

  return (
    <Screen>
      <StackHeader title="Care overview" />
      <QueryView query={itemsQuery}>
        {(items) =>
          items.length > 0 ? (
            <QueryView query={guideQuery}>{() => <CareList items={items} />}</QueryView>
          ) : (
            <NoItemsState
              title="Nothing to look after yet"
              message="See here which of your stones must stay dry, fade in sunlight or are toxic."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
