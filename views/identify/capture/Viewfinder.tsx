import type { CameraView } from "expo-camera";
import * as Haptics from "expo-haptics";
import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { View, XStack } from "tamagui";

import { CameraPreview } from "./CameraPreview";
import { CaptureHeader, type CaptureHeaderContent } from "./CaptureHeader";
import { ControlBar } from "./ControlBar";
import { FrameOverlay, type FrameOverlayProps } from "./FrameOverlay";
import { MediaScreen } from "./MediaScreen";
import { ShutterButton } from "./ShutterButton";
import { calculateFrameCrop, calculateFrameSize, type Size } from "./frameGeometry";
import type { SubmitPhoto } from "./useCaptureFlow";

import { IconButton } from "@/components/IconButton";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { JPEG_QUALITY, type LocalPhoto, preparePhoto } from "@/utils/photos";

const SIDE_BUTTON_PROPS = { width: 50, height: 50, circleSize: 50, variant: "media" } as const;

export interface ViewfinderActions {
  isBusy: boolean;
  onSubmit: SubmitPhoto;
  onPickImage: () => void;
  onOpenTips: () => void;
}

interface ViewfinderProps extends ViewfinderActions {
  isActive: boolean;
  header: CaptureHeaderContent;
  caption: FrameOverlayProps;
  onCameraError: () => void;
  /** Shown under the shutter. */
  children: ReactNode;
}

export function Viewfinder({
  isActive,
  isBusy,
  header,
  caption,
  onSubmit,
  onPickImage,
  onOpenTips,
  onCameraError,
  children,
}: ViewfinderProps): ReactNode {
  const windowSize = useWindowDimensions();
  const frameSize = calculateFrameSize(windowSize);
  const [previewSize, setPreviewSize] = useState<Size>(windowSize);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isCloseUp, setIsCloseUp] = useState(false);
  const [camera, setCamera] = useState<CameraView | null>(null);

  async function capturePhoto(source: CameraView): Promise<LocalPhoto> {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    const picture = await source.takePictureAsync({ quality: JPEG_QUALITY });
    const crop = calculateFrameCrop(picture, previewSize, frameSize);
    return preparePhoto(picture.uri, crop);
  }

  return (
    <MediaScreen>
      <View flex={1} onLayout={({ nativeEvent }) => setPreviewSize(nativeEvent.layout)}>
        {isActive && (
          <CameraPreview
            isFlashOn={isFlashOn}
            isCloseUp={isCloseUp}
            onCameraChange={setCamera}
            onError={onCameraError}
          />
        )}
        <FrameOverlay {...caption} />
        <CaptureHeader {...header} buttonVariant="overlay">
          <IconButton
            role="switch"
            aria-checked={isFlashOn}
            icon={isFlashOn ? "flash" : "flash-off-outline"}
            label="Flash"
            variant="overlay"
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        </CaptureHeader>
        <IconButton
          role="switch"
          aria-checked={isCloseUp}
          icon={isCloseUp ? "contract" : "search"}
          label="Close-up"
          variant="overlay"
          onPress={() => setIsCloseUp(!isCloseUp)}
          position="absolute"
          top="50%"
          left="50%"
          margin={frameSize / 2 - MIN_TOUCH_SIZE - 2}
        />
      </View>
      <ControlBar>
        <XStack alignItems="center" justifyContent="space-evenly">
          <IconButton
            {...SIDE_BUTTON_PROPS}
            icon="images"
            label="Choose from gallery"
            onPress={onPickImage}
          />
          <ShutterButton
            isBusy={isBusy}
            disabled={!camera}
            onPress={() => camera && onSubmit(() => capturePhoto(camera))}
          />
          <IconButton {...SIDE_BUTTON_PROPS} icon="help" label="Photo tips" onPress={onOpenTips} />
        </XStack>
        {children}
      </ControlBar>
    </MediaScreen>
  );
}
