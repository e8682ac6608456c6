import { openURL } from "expo-linking";
import { AppState } from "react-native";

import { APP_STORE } from "@/constants/plans";

function waitForAppResume(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

/** Opens the store's subscriptions page, and resolves when the user returns to the app. */
export async function openStoreSubscriptions(): Promise<void> {
  // The listener comes first: iOS can suspend the app before openURL resolves.
  await Promise.all([waitForAppResume(), openURL(APP_STORE.subscriptionsUrl)]);
}
