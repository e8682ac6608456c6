import type { ReactNode } from "react";
import { View, XStack } from "tamagui";

import { CrystalArtwork } from "@/components/CrystalArtwork";
import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";

const STONES = [
  { specimen: FEATURED_ARTWORK.lapisLazuli, size: 60 },
  { specimen: FEATURED_ARTWORK.fluorite, size: 88 },
  { specimen: FEATURED_ARTWORK.amethyst, size: 144 },
  { specimen: FEATURED_ARTWORK.malachite, size: 88 },
  { specimen: FEATURED_ARTWORK.roseQuartz, size: 60 },
];
/** The share of a drawing's side that is empty around the stone. */
const ARTWORK_MARGIN_RATIO = 0.11;

/** Decoration: a row of stones that stand on one line. */
export function StoneShelf(): ReactNode {
  return (
    <XStack alignItems="flex-end" justifyContent="center" paddingBottom={14}>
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
  );
}
