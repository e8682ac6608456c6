import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { View } from "tamagui";

import type { Identification } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { PhotoGallery } from "@/components/PhotoGallery";
import { listIdentificationPhotos } from "@/utils/listIdentificationPhotos";

/** Leaves the first candidate in view on the smallest screen. */
const WINDOW_HEIGHT_FRACTION = 0.29;

export function ResultPhotos({ identification }: { identification: Identification }): ReactNode {
  const { height } = useWindowDimensions();
  const photos = listIdentificationPhotos(identification);
  if (photos.length === 0) return null;

  return (
    <View height={height * WINDOW_HEIGHT_FRACTION} borderRadius="$card" overflow="hidden">
      <PhotoGallery photos={photos} subject="Your stone" />
      {photos.length > 1 && (
        <View position="absolute" top={8} left={8} pointerEvents="none">
          <Badge
            icon="layers"
            label={`From ${photos.length} photos`}
            fill="$scrim"
            colour="$mediaText"
          />
        </View>
      )}
    </View>
  );
}
