import { registerRootComponent } from "expo";

import { createApp } from "@/app/createApp";
import { createPhoneServices } from "@/services/phoneServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the app was bundled");

const supportEmail = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
if (!supportEmail)
  throw new Error("EXPO_PUBLIC_SUPPORT_EMAIL was not set when the app was bundled");

registerRootComponent(createApp(createPhoneServices({ apiUrl, supportEmail })));
