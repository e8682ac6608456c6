import { type ReactNode, useState } from "react";
import { XStack } from "tamagui";

import { ProgressCard } from "./ProgressCard";
import { ReferenceTile } from "./ReferenceTile";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FeatureRow } from "@/components/FeatureRow";
import { IconButton } from "@/components/IconButton";
import { InlineError } from "@/components/InlineError";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PhotoSourceSheet } from "@/components/PhotoSourceSheet";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";
import { GRID_GAP } from "@/constants/layout";
import {
  type CrystalReferences,
  useAddReferencePhotos,
  useDeleteReferencePhoto,
} from "@/hooks/referencePhotos";
import { useConfirmation } from "@/hooks/useConfirmation";

/** Limits the duration of a batch, whose photos are resized and uploaded sequentially. */
const MAX_BATCH_SIZE = 10;

export function ReferencePhotos({ crystal, photos }: CrystalReferences): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const requestConfirmation = useConfirmation();
  const addition = useAddReferencePhotos(crystal.id);
  const deletion = useDeleteReferencePhoto();
  const uploadingPhotos = (addition.isPending ? addition.variables : []).filter(
    ({ id }) => !photos.some(({ photo }) => photo.id === id),
  );

  function confirmRemoval(id: string): void {
    requestConfirmation({
      title: "Remove this photo?",
      message: `It no longer helps to identify ${crystal.name}.`,
      confirmLabel: "Remove",
      onConfirm: () => deletion.mutate(id),
    });
  }

  const footer = (
    <>
      <InlineError error={deletion.error} detail="The photo wasn't removed." />
      <InlineError error={addition.error} detail="Not every photo was added." />
      <XStack gap={8}>
        {addition.isError && (
          <Button
            label="Retry"
            variant="neutral"
            onPress={() => addition.mutate(addition.variables)}
          />
        )}
        <Button
          label="Add photos"
          icon="camera-outline"
          flex={1}
          isLoading={addition.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      </XStack>
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <OfflineBanner detail="Connect to add or remove photos." />
      <ProgressCard crystal={crystal} photos={photos} />
      <XStack flexWrap="wrap" margin={-GRID_GAP / 2}>
        {photos.map(({ id, photo, isEmbedded }, index) => (
          <ReferenceTile key={id} photo={photo} status={isEmbedded ? "embedded" : "processing"}>
            <IconButton
              icon="close"
              label={`Remove photo ${index + 1}`}
              variant="overlay"
              circleSize={28}
              disabled={deletion.isPending}
              onPress={() => confirmRemoval(id)}
            />
          </ReferenceTile>
        ))}
        {uploadingPhotos.map((photo) => (
          <ReferenceTile key={photo.id} photo={photo} status="uploading" />
        ))}
      </XStack>
      <Section title="What works best">
        <Card gap={12}>
          <FeatureRow
            icon="scan-outline"
            label="One stone in the centre"
            description="Only the middle square of a photo is used."
          />
          <FeatureRow
            icon="shapes-outline"
            label="A different specimen each time"
            description="Mix rough and polished, and vary the light."
          />
          <FeatureRow
            icon="shield-checkmark-outline"
            label="Only stones you're sure of"
            description="A wrong photo leads to wrong answers."
          />
        </Card>
      </Section>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        maxCount={MAX_BATCH_SIZE}
        onPick={addition.mutate}
      />
    </ScreenBody>
  );
}
