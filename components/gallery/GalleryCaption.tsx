import type { ReactNode } from "react";
import { styled, View, XStack } from "tamagui";

import { Icon } from "../Icon";
import { Text } from "../Text";

import { type GalleryPhoto, hasCredit } from "./galleryPhoto";

const ScrimPill = styled(XStack, {
  alignItems: "center",
  gap: 5,
  minHeight: 24,
  paddingHorizontal: 9,
  borderRadius: "$pill",
  backgroundColor: "$scrim",
});

interface GalleryCaptionProps {
  photos: GalleryPhoto[];
  currentPhoto: GalleryPhoto;
  bottomInset: number;
}

/** The page dots and the current photo's credit, over the bottom of a PhotoGallery. */
export function GalleryCaption({
  photos,
  currentPhoto,
  bottomInset,
}: GalleryCaptionProps): ReactNode {
  return (
    <XStack
      position="absolute"
      left={12}
      right={12}
      bottom={bottomInset + 10}
      justifyContent="center"
      gap={12}
      pointerEvents="none"
    >
      {photos.length > 1 && (
        <ScrimPill aria-hidden>
          {photos.map((photo) => (
            <View
              key={photo.id}
              width={6}
              height={6}
              borderRadius="$pill"
              backgroundColor="$mediaText"
              opacity={photo === currentPhoto ? 1 : 0.4}
            />
          ))}
        </ScrimPill>
      )}
      {hasCredit(currentPhoto) && (
        <ScrimPill flexShrink={1} marginLeft="auto">
          <Icon name="camera-outline" size={13} colour="$mediaText" />
          <Text color="$mediaText" fontSize={11} lineHeight={16} flexShrink={1} numberOfLines={1}>
            {currentPhoto.author} · {currentPhoto.licence}
          </Text>
        </ScrimPill>
      )}
    </XStack>
  );
}
