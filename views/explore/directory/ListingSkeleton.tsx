import type { ReactNode } from "react";

import { Skeleton, SkeletonBlock } from "@/components/Skeleton";

const CARD_COUNT = 5;

export function ListingSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={76} borderRadius="$card" />
      ))}
    </Skeleton>
  );
}
