import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { COLUMN_COUNT } from "./ItemGrid";

import { Skeleton, SkeletonBlock } from "@/components/Skeleton";

const ROW_COUNT = 3;
const CHIP_WIDTHS = [56, 72, 64];

export function GridSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height="$touch" borderRadius="$control" />
      <XStack gap="$grid" marginVertical={-5}>
        {CHIP_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={32} borderRadius="$card" />
        ))}
      </XStack>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <XStack key={rowIndex} gap="$grid">
          {Array.from({ length: COLUMN_COUNT }, (_column, columnIndex) => (
            <YStack key={columnIndex} flex={1} gap={6}>
              <SkeletonBlock aspectRatio={1} />
              <SkeletonBlock width="65%" />
            </YStack>
          ))}
        </XStack>
      ))}
    </Skeleton>
  );
}
