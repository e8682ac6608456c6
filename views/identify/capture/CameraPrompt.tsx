import { PermissionStatus } from "expo";
import type { PermissionResponse } from "expo-camera";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useServices } from "@/services/Services";

interface CameraPromptProps {
  /** When it is granted, the camera itself has failed. */
  permission: PermissionResponse;
  onRequestPermission: () => void;
  onRestartCamera: () => void;
  onPickImage: () => void;
}

export function CameraPrompt({
  permission,
  onRequestPermission,
  onRestartCamera,
  onPickImage,
}: CameraPromptProps): ReactNode {
  const { openSettings } = useServices();
  const galleryButton = (
    <Button label="Choose from gallery" icon="images" variant="neutral" onPress={onPickImage} />
  );

  switch (permission.status) {
    case PermissionStatus.UNDETERMINED:
      return (
        <EmptyState
          title="Show us your stone"
          message="Druzy needs the camera to see it. Your photos stay private."
        >
          <Button label="Open the camera" icon="camera" onPress={onRequestPermission} />
          {galleryButton}
        </EmptyState>
      );
    case PermissionStatus.DENIED:
      return (
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          message="Turn it on in Settings, or use a photo that you already have."
        >
          <Button label="Open Settings" icon="settings" onPress={() => void openSettings()} />
          {galleryButton}
          {/* Android reports an expired "Only this time" as denied, and can prompt again. */}
          {permission.canAskAgain && (
            <Button label="Ask me again" variant="plain" onPress={onRequestPermission} />
          )}
        </EmptyState>
      );
    case PermissionStatus.GRANTED:
      return (
        <EmptyState
          icon="camera-outline"
          title="The camera isn't available"
          message="Another app may be using it. A photo from your gallery works just as well."
        >
          <Button label="Choose from gallery" icon="images" onPress={onPickImage} />
          <Button label="Try the camera again" variant="plain" onPress={onRestartCamera} />
        </EmptyState>
      );
  }
}
