import { Platform } from "react-native";

import type { Plan } from "@/api/generated";

/** For wording only. The server enforces both limits, and sends each user's own figures. */
export const FREE_MONTHLY_CREDIT_COUNT = 3;
export const FREE_ITEM_LIMIT = 25;

export const PLAN_LABELS: Record<Plan, string> = {
  free: "Free",
  monthly: "Monthly",
  yearly: "Yearly",
};

export const APP_STORE =
  Platform.OS === "android"
    ? {
        name: "Google Play",
        subscriptionsUrl: "https://play.google.com/store/account/subscriptions",
      }
    : { name: "the App Store", subscriptionsUrl: "https://apps.apple.com/account/subscriptions" };
