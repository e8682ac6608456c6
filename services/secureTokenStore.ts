import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "./Services";

const TOKEN_KEY = "sessionToken";
// iOS can prewarm an app while the phone is locked, when the default accessibility refuses reads.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItem(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
