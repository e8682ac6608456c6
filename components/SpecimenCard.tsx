import type { ReactNode } from "react";
import { View, YStack, type YStackProps } from "tamagui";

import { CrystalArtwork } from "./CrystalArtwork";
import { Text } from "./Text";

import type { NamedArtwork } from "@/utils/artwork/types";

type SpecimenCardProps = YStackProps & {
  specimen: NamedArtwork;
  width: number;
};

/** Decoration: a drawn stone on a paper card, taped to the screen. */
export function SpecimenCard({ specimen, width, ...stackProps }: SpecimenCardProps): ReactNode {
  return (
    <YStack
      aria-hidden
      width={width}
      padding={width * 0.05}
      gap={width * 0.04}
      borderRadius={4}
      backgroundColor="$paper"
      boxShadow="0 3px 10px $shadow"
      {...stackProps}
    >
      <View aspectRatio={1} borderRadius={2} overflow="hidden">
        <CrystalArtwork {...specimen} />
      </View>
      <Text
        allowFontScaling={false}
        color="$paperText"
        fontSize={12}
        lineHeight={16}
        textAlign="center"
      >
        {specimen.name}
      </Text>
      <View
        position="absolute"
        top={-9}
        left="33%"
        width="36%"
        height={18}
        rotate="-3deg"
        backgroundColor="$tape"
      />
    </YStack>
  );
}
