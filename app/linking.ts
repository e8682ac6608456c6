import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import * as Linking from "expo-linking";

import type { RootStackParamList } from "@/constants/routes";
import { getSessionToken } from "@/stores/session";
import { showToast } from "@/stores/toast";

/** The paths of screens that any user has, and a guest does not. */
const ACCOUNT_PATH_PATTERN = /^\/?(profile|identifications)\b/;
const SIGN_IN_PATH = "auth/signin";

/** Each sign-in and sign-out remounts the navigator, which must not open the launch link again. */
function consumeLaunchUrl(): string | null {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

function subscribeToUrls(onUrl: (url: string) => void): () => void {
  const subscription = Linking.addEventListener("url", ({ url }) => {
    // expo-linking also records a link that arrives later as the launch link.
    Linking.clearInitialURL();
    if (url.startsWith("druzy://auth/") && getSessionToken() !== null) {
      showToast("You're already signed in. To switch accounts, sign out first.");
    } else {
      onUrl(url);
    }
  });
  return () => subscription.remove();
}

function redirectGuestPath(path: string): string {
  return getSessionToken() === null && ACCOUNT_PATH_PATTERN.test(path) ? SIGN_IN_PATH : path;
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ["druzy://"],
  getInitialURL: consumeLaunchUrl,
  subscribe: subscribeToUrls,
  getStateFromPath: (path, config) => getStateFromPath(redirectGuestPath(path), config),
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Home: "",
          Identify: "identify",
          Collection: "collection",
          Guide: "guide",
          Community: "community",
          Explore: "explore",
        },
      },
      SignIn: SIGN_IN_PATH,
      SignUp: "auth/signup",
      MagicCode: "auth/magic",
      Profile: "profile",
      Paywall: "plans",
      Result: "identifications/:identificationId",
      GuideEntry: "crystals/:crystalId",
      ItemDetail: "items/:itemId",
      PostDetail: "posts/:postId",
      VendorDetail: "vendors/:vendorId",
      ListingDetail: "listings/:listingId",
      Article: "articles/:articleId",
      EditorHome: "editor",
      ModerationQueue: "editor/moderation",
    },
  },
};
