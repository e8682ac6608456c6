import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createBrowserServices } from "./browser/browserServices";
import { buildDevApiUrl } from "./devApi";
import { DEV_SUPPORT_EMAIL } from "./supportEmail";

import { createApp } from "@/app/createApp";
import { createPhoneServices } from "@/services/phoneServices";

const services =
  Platform.OS === "web"
    ? createBrowserServices()
    : createPhoneServices({
        apiUrl: buildDevApiUrl(`http://${Constants.expoConfig?.hostUri}`),
        supportEmail: DEV_SUPPORT_EMAIL,
      });

registerRootComponent(createApp(services));
