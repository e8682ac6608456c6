import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";

interface EmptyListProps {
  pluralNoun: string;
  search: string | undefined;
}

export function EmptyList({ pluralNoun, search }: EmptyListProps): ReactNode {
  return search ? (
    <EmptyState
      icon="search"
      title={`No ${pluralNoun} match`}
      message="Check the spelling, or try fewer words."
    />
  ) : (
    <EmptyState
      specimen="fluorite"
      title={`No ${pluralNoun} yet`}
      message="Add the first with the + button."
    />
  );
}
