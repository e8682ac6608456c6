import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScreenBody } from "@/components/ScreenBody";
import { useAddItem } from "@/hooks/useAddItem";

/** The body of a screen that needs at least one stone. */
export function NoItemsState({ title, message }: { title: string; message: string }): ReactNode {
  const addItem = useAddItem();

  return (
    <ScreenBody>
      <EmptyState specimen="citrine" title={title} message={message}>
        <Button label="Add a stone" icon="add" onPress={() => addItem()} />
      </EmptyState>
    </ScreenBody>
  );
}
