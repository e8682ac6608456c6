import type { ReactNode } from "react";

import { Skeleton, SkeletonBlock } from "./Skeleton";

interface CardListSkeletonProps {
  cardCount: number;
  cardHeight: number;
  hasHeading?: boolean;
}

export function CardListSkeleton({
  cardCount,
  cardHeight,
  hasHeading = false,
}: CardListSkeletonProps): ReactNode {
  return (
    <Skeleton>
      {hasHeading && <SkeletonBlock width="40%" marginTop={10} />}
      {Array.from({ length: cardCount }, (_, index) => (
        <SkeletonBlock key={index} height={cardHeight} borderRadius="$card" />
      ))}
    </Skeleton>
  );
}
