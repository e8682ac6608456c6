import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createBrowserServices } from "./browser/browserServices";
import { buildDevApiUrl } from "./devApi";

import { createApp } from "@/app/createApp";
import { createPhoneServices } from "@/services/phoneServices";

const services =
  Platform.OS === "web"
    ? createBrowserServices()
    : createPhoneServices(buildDevApiUrl(`http://${Constants.expoConfig?.hostUri}`));

registerRootComponent(createApp(services));
