import type { LinkingOptions } from "@react-navigation/native";
import * as Linking from "expo-linking";

import type { RootStackParamList } from "@/constants/routes";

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
    onUrl(url);
  });
  return () => subscription.remove();
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ["druzy://"],
  getInitialURL: consumeLaunchUrl,
  subscribe: subscribeToUrls,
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
      SignIn: "auth/signin",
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
