import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Skeleton, SkeletonBlock } from "./Skeleton";

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <XStack key={index} alignItems="center" gap={12}>
          <YStack flex={1} gap={8}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="70%" />
          </YStack>
          <SkeletonBlock width={48} height={48} />
        </XStack>
      ))}
    </Skeleton>
  );
}
