import { FakeBilling } from "../FakeBilling";
import { buildDevApiUrl } from "../devApi";
import { DEV_SUPPORT_EMAIL } from "../supportEmail";

import { BrowserDatePicker } from "./BrowserDatePicker";
import { browserFileCache } from "./browserFileCache";
import { showBrowserAlert } from "./showBrowserAlert";
import { API_URL_STORAGE_KEY, TOKEN_STORAGE_KEY } from "./storageKeys";

import type { Services } from "@/services/Services";

export function createBrowserServices(): Services {
  return {
    apiUrl: localStorage.getItem(API_URL_STORAGE_KEY) ?? buildDevApiUrl(location.href),
    supportEmail: DEV_SUPPORT_EMAIL,
    fetch,
    tokenStore: {
      readToken: () => localStorage.getItem(TOKEN_STORAGE_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
    },
    billing: new FakeBilling(showBrowserAlert),
    readFile: async (uri) => (await fetch(uri)).blob(),
    fileCache: browserFileCache,
    showAlert: showBrowserAlert,
    openSettings: async () => showBrowserAlert("Settings", "A phone opens Druzy's settings here."),
    DatePicker: BrowserDatePicker,
  };
}
