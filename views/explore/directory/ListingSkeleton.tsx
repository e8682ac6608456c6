import type { ReactNode } from "react";

import { CardListSkeleton } from "@/components/CardListSkeleton";

export function ListingSkeleton(): ReactNode {
  return <CardListSkeleton cardCount={5} cardHeight={76} />;
}
