import { Image } from "expo-image";
import type { ImageResult } from "expo-image-manipulator";
import { type ReactNode, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { CropZoom, type CropZoomRefType } from "react-native-zoom-toolkit";
import { View, XStack } from "tamagui";

import { ControlBar } from "./ControlBar";
import { FrameOverlay } from "./FrameOverlay";
import { MediaScreen } from "./MediaScreen";
import { calculateFrameSize } from "./frameGeometry";
import type { SubmitPhoto } from "./useCaptureFlow";

import { Button } from "@/components/Button";
import { preparePhoto } from "@/utils/photos";

/** At this zoom, the frame still holds more pixels than the model reads. */
const MAX_ZOOM = 6;

interface CropStepProps {
  image: ImageResult;
  isBusy: boolean;
  onSubmit: SubmitPhoto;
  onCancel: () => void;
}

export function CropStep({ image, isBusy, onSubmit, onCancel }: CropStepProps): ReactNode {
  const cropRef = useRef<CropZoomRefType>(null);
  const frameSize = calculateFrameSize(useWindowDimensions());

  return (
    <MediaScreen>
      <View flex={1} overflow="hidden">
        <CropZoom
          ref={cropRef}
          cropSize={{ width: frameSize, height: frameSize }}
          resolution={{ width: image.width, height: image.height }}
          maxScale={MAX_ZOOM}
          // The defaults overshoot and spring back, and a crop outside the image throws.
          panMode="clamp"
          scaleMode="clamp"
        >
          <Image
            source={{ uri: image.uri }}
            accessibilityLabel="Your photo"
            allowDownscaling={false}
            style={{ flex: 1 }}
          />
        </CropZoom>
        <FrameOverlay
          instruction="Fill the frame with your stone"
          hint="Drag to move, pinch to zoom"
        />
      </View>
      <ControlBar>
        <XStack gap={8}>
          <Button label="Cancel" variant="media" flex={2} disabled={isBusy} onPress={onCancel} />
          <Button
            label="Use photo"
            icon="sparkles"
            flex={3}
            isLoading={isBusy}
            onPress={() => onSubmit(() => preparePhoto(image.uri, cropRef.current?.crop().crop))}
          />
        </XStack>
      </ControlBar>
    </MediaScreen>
  );
}
