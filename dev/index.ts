import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Alert, Platform } from "react-native";

import { FakeBilling } from "./FakeBilling";
import { createBrowserServices } from "./browser/browserServices";
import { keepHiddenScreenLayout } from "./browser/keepHiddenScreenLayout";
import { renameNativeIdProp } from "./browser/renameNativeIdProp";
import { buildDevApiUrl } from "./devApi";
import { DEV_SUPPORT_EMAIL } from "./supportEmail";

import { createApp } from "@/app/createApp";
import type { Services } from "@/services/Services";
import { createPhoneServices } from "@/services/phoneServices";

function createDevPhoneServices(): Services {
  const apiUrl = buildDevApiUrl(`http://${Constants.expoConfig?.hostUri}`);

  return {
    ...createPhoneServices({ apiUrl, supportEmail: DEV_SUPPORT_EMAIL }),
    billing: new FakeBilling(Alert.alert),
  };
}

const isBrowser = Platform.OS === "web";
const services = isBrowser ? createBrowserServices() : createDevPhoneServices();

if (isBrowser) {
  keepHiddenScreenLayout();
  renameNativeIdProp();
}
registerRootComponent(createApp(services));
