import type { ReactNode } from "react";

import { NoItemsState } from "../NoItemsState";

import { ExportOffer } from "./ExportOffer";

import { DetailSkeleton } from "@/components/DetailSkeleton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useItems } from "@/hooks/items";

export function ExportScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Export" />
      <QueryView query={useItems()} skeleton={<DetailSkeleton />}>
        {(items) =>
          items.length > 0 ? (
            <ExportOffer items={items} />
          ) : (
            <NoItemsState
              title="Nothing to export yet"
              message="Once you have a stone, you can take its records and photos anywhere."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
