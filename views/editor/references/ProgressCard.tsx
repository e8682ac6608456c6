import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { describeProgress } from "./describeProgress";

import { Card } from "@/components/Card";
import { CrystalImage } from "@/components/CrystalImage";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { Thumbnail } from "@/components/Thumbnail";
import { type CrystalReferences, MIN_REFERENCE_PHOTO_COUNT } from "@/hooks/referencePhotos";

export function ProgressCard({ crystal, photos }: CrystalReferences): ReactNode {
  const embeddedCount = photos.filter(({ isEmbedded }) => isEmbedded).length;
  const readyCount = Math.min(embeddedCount, MIN_REFERENCE_PHOTO_COUNT);

  return (
    <Card gap={12} backgroundColor={crystal.identifiable ? "$confidenceBackground" : "$surface"}>
      <XStack alignItems="center" gap={12}>
        <Thumbnail size={64}>
          <CrystalImage crystal={crystal} />
        </Thumbnail>
        <YStack flex={1} gap={2}>
          <Text role="heading" variant="cardTitle">
            {crystal.name}
          </Text>
          <Text variant="small">{describeProgress(crystal.identifiable, photos.length)}</Text>
        </YStack>
      </XStack>
      {!crystal.identifiable && (
        <XStack alignItems="center" gap={12}>
          <View flex={1}>
            <ProgressBar fraction={readyCount / MIN_REFERENCE_PHOTO_COUNT} />
          </View>
          <Text variant="small" bold color="$confidenceText">
            {readyCount} of {MIN_REFERENCE_PHOTO_COUNT} ready
          </Text>
        </XStack>
      )}
    </Card>
  );
}
