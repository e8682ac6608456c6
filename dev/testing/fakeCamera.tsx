import { createPermissionHook } from "expo";
import type { CameraViewProps } from "expo-camera";
import { Component, type ReactNode } from "react";
import { View } from "react-native";

import { buildPermission } from "./buildPermission";

export const getCameraPermission = jest.fn(async () => buildPermission("granted"));
const requestCameraPermission = jest.fn(async () => buildPermission("granted"));
export const takePicture = jest.fn(async () => ({
  uri: "file:///cache/camera.jpg",
  width: 3024,
  height: 4032,
}));

export const useCameraPermissions = createPermissionHook({
  getMethod: getCameraPermission,
  requestMethod: requestCameraPermission,
});

export class CameraView extends Component<CameraViewProps> {
  takePictureAsync = takePicture;

  override componentDidMount(): void {
    // The native event arrives after the ref has been attached.
    queueMicrotask(() => this.props.onCameraReady?.());
  }

  override render(): ReactNode {
    return <View testID="camera" {...this.props} />;
  }
}
