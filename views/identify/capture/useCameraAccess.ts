import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { type PermissionResponse, useCameraPermissions } from "expo-camera";
import { useEffect, useSyncExternalStore } from "react";

interface CameraAccess {
  /** Null until the system has answered. */
  permission: PermissionResponse | null;
  requestPermission: () => void;
  /** False under another screen and in the background, where the camera must be released. */
  isOnScreen: boolean;
}

export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnScreen = useIsFocused() && isAppActive;

  // Repeats on every return, because the user may have come from Settings.
  useEffect(() => {
    if (isOnScreen) void refreshPermission();
  }, [isOnScreen, refreshPermission]);

  return { permission, requestPermission: () => void requestPermission(), isOnScreen };
}
