import { CameraView } from "expo-camera";
import { type ReactNode, useEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";

/**
 * About 2× on most phones, which cannot focus on a small stone that fills the frame at 1×. The
 * value is an exponent of the device's maximum zoom on iOS, and a fraction of it on Android.
 */
const CLOSE_UP_ZOOM = Platform.select({ ios: 0.18, default: 0.3 });

interface CameraPreviewProps {
  isFlashOn: boolean;
  isCloseUp: boolean;
  /** Receives the camera once it can take a photo, and null when it is released. */
  onCameraChange: (camera: CameraView | null) => void;
  onError: () => void;
}

/** Fills its parent. Unmounting it releases the camera. */
export function CameraPreview({
  isFlashOn,
  isCloseUp,
  onCameraChange,
  onError,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useEffect(() => () => onCameraChange(null), [onCameraChange]);

  return (
    <CameraView
      ref={cameraRef}
      flash={isFlashOn ? "on" : "off"}
      zoom={isCloseUp ? CLOSE_UP_ZOOM : 0}
      onCameraReady={() => onCameraChange(cameraRef.current)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
