import { CameraView } from "expo-camera";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

interface CameraPreviewProps {
  isFlashOn: boolean;
  /** Receives the camera once it can take a photo, and null when it is released. */
  onCameraChange: (camera: CameraView | null) => void;
  onError: () => void;
}

/** Fills its parent. Unmounting it releases the camera. */
export function CameraPreview({
  isFlashOn,
  onCameraChange,
  onError,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useEffect(() => () => onCameraChange(null), [onCameraChange]);

  return (
    <CameraView
      ref={cameraRef}
      flash={isFlashOn ? "on" : "off"}
      onCameraReady={() => onCameraChange(cameraRef.current)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
