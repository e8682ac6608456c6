import type { ReactNode } from "react";

import { Notice } from "./Notice";

import { useIsOffline } from "@/hooks/useIsOffline";

/** Shows only while offline. `detail` says what that means on this screen. */
export function OfflineBanner({ detail }: { detail: string }): ReactNode {
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <Notice
      icon="cloud-offline-outline"
      fill="$warningBackground"
      message={`You're offline. ${detail}`}
    />
  );
}
