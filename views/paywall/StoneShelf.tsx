import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { CrystalArtwork } from "@/components/CrystalArtwork";
import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";

const STONES = [
  { specimen: FEATURED_ARTWORK.lapisLazuli, size: 52 },
  { specimen: FEATURED_ARTWORK.fluorite, size: 80 },
  { specimen: FEATURED_ARTWORK.amethyst, size: 148 },
  { specimen: FEATURED_ARTWORK.malachite, size: 80 },
  { specimen: FEATURED_ARTWORK.roseQuartz, size: 52 },
];
/** The share of a drawing's side that is empty around the stone. */
const ARTWORK_MARGIN_RATIO = 0.11;

/** Decoration: a row of stones on a shelf. */
export function StoneShelf(): ReactNode {
  return (
    <YStack marginBottom={12}>
      <XStack alignItems="flex-end" justifyContent="center" zIndex={1}>
        {STONES.map(({ specimen, size }) => (
          <View
            key={specimen.name}
            width={size}
            height={size}
            margin={-size * ARTWORK_MARGIN_RATIO}
            marginTop={0}
          >
            <CrystalArtwork {...specimen} hasBackdrop={false} />
          </View>
        ))}
      </XStack>
      <View
        height={18}
        marginTop={-11}
        borderRadius={5}
        backgroundColor="$accent"
        boxShadow="0 5px 8px $shadow"
      />
    </YStack>
  );
}
