import type { ReactNode } from "react";

import { NoItemsState } from "../NoItemsState";

import { LabelPicker } from "./LabelPicker";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useItems } from "@/hooks/items";

export function LabelsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Print labels" />
      <QueryView query={useItems()}>
        {(items) =>
          items.length > 0 ? (
            <LabelPicker items={items} />
          ) : (
            <NoItemsState
              title="Nothing to label yet"
              message="Each stone can have a label with its name, number, locality and QR code."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
