import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";

import type { ZodiacSign } from "@/api/generated";

export type ExploreSection = "directory" | "vendors" | "industry" | "horoscopes";

export type TabParamList = {
  Home: undefined;
  Identify: undefined;
  Collection: undefined;
  Guide: undefined;
  Community: { crystalId?: string; mine?: boolean } | undefined;
  Explore: { section?: ExploreSection } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SignIn: undefined;
  SignUp: undefined;
  MagicCode: { email: string; code?: string } | undefined;
  AccountSetup: undefined;

  IdentifyItem: { itemId: string };
  /** With `itemId`, the chosen candidate names that item instead of starting a new one. */
  Result: { identificationId: string; itemId?: string };
  AddAngle: { identificationId: string };
  NarrowDown: { identificationId: string };
  IdentificationHistory: undefined;

  GuideEntry: { crystalId: string };

  ItemDetail: { itemId: string };
  /** Without `itemId` it creates an item. The other parameters prefill the form. */
  ItemEdit:
    | { itemId?: string; crystalId?: string; customCrystalName?: string; identificationId?: string }
    | undefined;
  Categories: undefined;

  CareOverview: undefined;
  ImportItems: undefined;
  ExportItems: undefined;
  PrintLabels: undefined;

  Profile: undefined;
  EditDisplayName: undefined;
  EditPassword: undefined;
  DeleteAccount: undefined;
  Paywall: { reason?: "credits" | "collection" } | undefined;
  Terms: undefined;
  Privacy: undefined;
  Acknowledgements: undefined;

  CrystalPosts: { crystalId: string };
  PostDetail: { postId: string };
  ComposePost: { itemId?: string; crystalId?: string } | undefined;
  CommunityGuidelines: undefined;
  BlockedUsers: undefined;
  ModerationQueue: undefined;

  VendorDetail: { vendorId: string };
  ListingDetail: { listingId: string };

  Articles: undefined;
  Article: { articleId: string };

  EditorHome: undefined;
  EditorCrystals: undefined;
  EditorCrystalForm: { crystalId?: string };
  EditorReferencePhotos: { crystalId: string };
  EditorArticles: undefined;
  EditorArticleForm: { articleId?: string };
  EditorHoroscopes: { month: string } | undefined;
  EditorHoroscopeForm: { month: string; sign: ZodiacSign };
  EditorListings: undefined;
  EditorListingForm: { listingId?: string };
  EditorVendors: { isReviewDue: boolean } | undefined;
  EditorVendorForm: { vendorId?: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<"Tabs">
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
