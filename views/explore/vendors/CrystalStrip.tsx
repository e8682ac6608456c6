import type { ReactNode } from "react";
import { XStack } from "tamagui";

import type { Crystal } from "@/api/generated";
import { CrystalImage } from "@/components/CrystalImage";
import { Text } from "@/components/Text";
import { Thumbnail } from "@/components/Thumbnail";
import { formatCount } from "@/utils/formatCount";

const THUMBNAIL_SIZE = 44;
const MAX_THUMBNAIL_COUNT = 5;

export function CrystalStrip({ crystals }: { crystals: Crystal[] }): ReactNode {
  return (
    <XStack alignItems="center" gap={8}>
      {/* Thumbnails that do not fit wrap onto a second line, which is clipped. */}
      <XStack flex={1} flexWrap="wrap" gap={4} height={THUMBNAIL_SIZE} overflow="hidden">
        {crystals.slice(0, MAX_THUMBNAIL_COUNT).map((crystal) => (
          <Thumbnail key={crystal.id} size={THUMBNAIL_SIZE}>
            <CrystalImage crystal={crystal} />
          </Thumbnail>
        ))}
      </XStack>
      <Text variant="small" secondary>
        {formatCount(crystals.length, "crystal")}
      </Text>
    </XStack>
  );
}
