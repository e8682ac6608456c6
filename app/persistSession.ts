import { Image } from "expo-image";

import type { Services } from "@/services/Services";
import { useSessionStore } from "@/stores/session";
import { clearStoredValues } from "@/utils/deviceStorage";

/** Stores the token on sign-in and erases the device's data on sign-out, until unsubscribed. */
export function persistSession({ tokenStore, fileCache }: Services): () => void {
  return useSessionStore.subscribe(({ token }, previous) => {
    if (token === previous.token) return;

    if (token !== null) {
      void tokenStore.writeToken(token);
      return;
    }
    void tokenStore.deleteToken();
    clearStoredValues();
    void Image.clearMemoryCache();
    void Image.clearDiskCache();
    fileCache.deleteFiles();
  });
}
