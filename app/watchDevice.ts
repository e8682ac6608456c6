import NetInfo from "@react-native-community/netinfo";
import { focusManager, noop, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { checkHealth } from "@/api/generated";

const RECONNECT_INTERVAL_MS = 10_000;

/** Keeps React Query's online state current. Returns the unsubscribe function. */
export function watchConnectivity(): () => void {
  // `isConnected` is null while the state is unknown, which is not offline.
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  // NetInfo is silent when an unreachable server returns. Any response clears the offline state.
  const timer = setInterval(() => {
    if (!onlineManager.isOnline()) checkHealth().catch(noop);
  }, RECONNECT_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** Refreshes stale queries when the app resumes. Returns the unsubscribe function. */
export function watchAppFocus(): () => void {
  const subscription = AppState.addEventListener("change", (status) => {
    // iOS is "inactive" under Control Centre and system alerts, where the app is still visible.
    focusManager.setFocused(status !== "background");
  });
  return () => subscription.remove();
}
