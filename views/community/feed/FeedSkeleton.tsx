import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { Card } from "@/components/Card";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";

const cardOutline = (
  <Card gap={12} padding={12}>
    <XStack alignItems="center" gap={8}>
      <SkeletonBlock width={28} height={28} borderRadius="$pill" />
      <SkeletonBlock width="40%" />
    </XStack>
    <SkeletonBlock height={280} marginHorizontal={-12} borderRadius={0} />
    <SkeletonBlock width="85%" />
    <SkeletonBlock width={108} height={30} borderRadius="$pill" />
  </Card>
);

export function FeedSkeleton(): ReactNode {
  return (
    <Skeleton>
      {cardOutline}
      {cardOutline}
    </Skeleton>
  );
}
