import { noop } from "@tanstack/react-query";
import { Image } from "expo-image";

import { accountQuery } from "@/hooks/account";
import type { Services, TokenStore } from "@/services/Services";
import { useSessionStore } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { clearStoredValues } from "@/utils/deviceStorage";

function eraseDeviceData(): void {
  clearStoredValues();
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
}

/** Android's Keystore can fail to decrypt, which must not end every launch. */
function readStoredToken(tokenStore: TokenStore): string | null {
  try {
    return tokenStore.readToken();
  } catch {
    return null;
  }
}

export function restoreSession(tokenStore: TokenStore): void {
  const token = readStoredToken(tokenStore);
  // An iOS backup restores a user's cached data on a new phone, but not the token.
  if (token === null && accountQuery.initialData()) eraseDeviceData();
  useSessionStore.setState({ token, accountSetupStep: null });
}

/** Stores the token on sign-in and erases the device's data on sign-out, until unsubscribed. */
export function persistSession({ tokenStore, fileCache }: Services): () => void {
  return useSessionStore.subscribe(({ token }, previous) => {
    if (token === previous.token) return;

    if (token !== null) {
      tokenStore
        .writeToken(token)
        .catch(() => showToast("This phone couldn't save your sign-in, so we'll ask again later."));
      return;
    }
    // Sign-out also revokes the token, so one that stays behind is rejected at the next launch.
    tokenStore.deleteToken().catch(noop);
    eraseDeviceData();
    fileCache.deleteFiles();
  });
}
