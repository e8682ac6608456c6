import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { PhotoExample } from "./PhotoExample";

import { CrystalArtwork } from "@/components/CrystalArtwork";
import { FeatureRow, type FeatureRowProps } from "@/components/FeatureRow";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { SheetScrollView } from "@/components/SheetScrollView";
import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";

const { amethyst, citrine, malachite, agate } = FEATURED_ARTWORK;

const TIPS: FeatureRowProps[] = [
  { icon: "sunny", label: "Use daylight", description: "Lamps and flash change a stone's colour." },
  {
    icon: "square-outline",
    label: "Keep the background plain",
    description: "A sheet of white paper is ideal.",
  },
  {
    icon: "eye",
    label: "Show its most telling side",
    description: "Points, bands and flecks all help.",
  },
];

export function PhotoTipsSheet(props: Omit<SheetProps, "title">): ReactNode {
  return (
    <Sheet title="Photo tips" {...props}>
      <SheetScrollView>
        <YStack gap={14} paddingHorizontal="$screen" paddingBottom={12}>
          <XStack gap={8}>
            <PhotoExample label="Just right" isGood>
              <CrystalArtwork {...amethyst} hasBackdrop={false} />
            </PhotoExample>
            <PhotoExample label="Too far">
              <View width="34%" height="34%">
                <CrystalArtwork {...amethyst} hasBackdrop={false} />
              </View>
            </PhotoExample>
            <PhotoExample label="Too many">
              {[amethyst, citrine, malachite, agate].map((specimen) => (
                <View key={specimen.name} width="46%" height="46%">
                  <CrystalArtwork {...specimen} hasBackdrop={false} />
                </View>
              ))}
            </PhotoExample>
          </XStack>
          {TIPS.map((tip) => (
            <FeatureRow key={tip.label} {...tip} fill="$warningBackground" />
          ))}
        </YStack>
      </SheetScrollView>
    </Sheet>
  );
}
