import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";

interface NoMatchingItemsProps {
  searchText: string;
  onShowAll: () => void;
}

export function NoMatchingItems({ searchText, onShowAll }: NoMatchingItemsProps): ReactNode {
  const showAllButton = <Button label="Show all stones" variant="neutral" onPress={onShowAll} />;

  if (searchText.trim() === "") {
    return (
      <EmptyState
        icon="pricetag-outline"
        title="Nothing in this category"
        message="Choose it when you add or edit a stone."
      >
        {showAllButton}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="search"
      title="No stones match"
      message="Try a name, a word from your notes or where you keep it."
    >
      {showAllButton}
    </EmptyState>
  );
}
