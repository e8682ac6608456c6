import { File } from "expo-file-system";
import { openSettings } from "expo-linking";
import { Alert } from "react-native";

import { NativeDatePicker } from "./NativeDatePicker";
import type { Services, Settings } from "./Services";
import { unavailableBilling } from "./billing/unavailableBilling";
import { phoneFileCache } from "./phoneFileCache";
import { secureTokenStore } from "./secureTokenStore";

export function createPhoneServices(settings: Settings): Services {
  return {
    ...settings,
    fetch,
    tokenStore: secureTokenStore,
    billing: unavailableBilling,
    readFile: async (uri) => new File(uri),
    fileCache: phoneFileCache,
    showAlert: Alert.alert,
    openSettings,
    DatePicker: NativeDatePicker,
  };
}
