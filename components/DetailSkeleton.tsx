import type { ReactNode } from "react";

import { Skeleton, SkeletonBlock } from "./Skeleton";

export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={220} borderRadius="$card" />
      <SkeletonBlock width="55%" height={26} />
      <SkeletonBlock width="80%" />
      <SkeletonBlock height={96} borderRadius="$card" />
    </Skeleton>
  );
}
