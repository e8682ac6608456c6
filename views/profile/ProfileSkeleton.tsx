import type { ReactNode } from "react";

import { AVATAR_SIZE } from "./ProfileSummary";

import { Skeleton, SkeletonBlock } from "@/components/Skeleton";

export function ProfileSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock
        alignSelf="center"
        width={AVATAR_SIZE}
        height={AVATAR_SIZE}
        borderRadius="$pill"
      />
      <SkeletonBlock alignSelf="center" width="45%" height={26} />
      <SkeletonBlock alignSelf="center" width="75%" />
      <SkeletonBlock height={240} borderRadius="$card" />
    </Skeleton>
  );
}
