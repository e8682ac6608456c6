import { createStackNavigator, TransitionPresets } from "@react-navigation/stack";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { TabNavigator } from "./TabNavigator";

import type { RootStackParamList } from "@/constants/routes";
import { useAccount } from "@/hooks/account";
import { useIsSignedIn, useSessionStore } from "@/stores/session";
import { AccountSetupScreen } from "@/views/auth/AccountSetupScreen";
import { MagicCodeScreen } from "@/views/auth/MagicCodeScreen";
import { SignInScreen } from "@/views/auth/SignInScreen";
import { SignUpScreen } from "@/views/auth/SignUpScreen";
import { CareScreen } from "@/views/collection/care/CareScreen";
import { CategoriesScreen } from "@/views/collection/categories/CategoriesScreen";
import { ItemDetailScreen } from "@/views/collection/detail/ItemDetailScreen";
import { ItemEditScreen } from "@/views/collection/edit/ItemEditScreen";
import { ExportScreen } from "@/views/collection/export/ExportScreen";
import { ImportScreen } from "@/views/collection/import/ImportScreen";
import { LabelsScreen } from "@/views/collection/labels/LabelsScreen";
import { BlockedUsersScreen } from "@/views/community/BlockedUsersScreen";
import { CommunityGuidelinesScreen } from "@/views/community/CommunityGuidelinesScreen";
import { ComposePostScreen } from "@/views/community/ComposePostScreen";
import { CrystalPostsScreen } from "@/views/community/CrystalPostsScreen";
import { ModerationQueueScreen } from "@/views/community/ModerationQueueScreen";
import { PostDetailScreen } from "@/views/community/PostDetailScreen";
import { ArticleFormScreen } from "@/views/editor/articles/ArticleFormScreen";
import { ArticleListScreen } from "@/views/editor/articles/ArticleListScreen";
import { CrystalFormScreen } from "@/views/editor/crystals/CrystalFormScreen";
import { CrystalListScreen } from "@/views/editor/crystals/CrystalListScreen";
import { EditorHomeScreen } from "@/views/editor/home/EditorHomeScreen";
import { HoroscopeFormScreen } from "@/views/editor/horoscopes/HoroscopeFormScreen";
import { HoroscopeListScreen } from "@/views/editor/horoscopes/HoroscopeListScreen";
import { ListingFormScreen } from "@/views/editor/listings/ListingFormScreen";
import { ListingListScreen } from "@/views/editor/listings/ListingListScreen";
import { ReferencePhotosScreen } from "@/views/editor/references/ReferencePhotosScreen";
import { VendorFormScreen } from "@/views/editor/vendors/VendorFormScreen";
import { VendorListScreen } from "@/views/editor/vendors/VendorListScreen";
import { ArticleScreen } from "@/views/explore/articles/ArticleScreen";
import { ArticlesScreen } from "@/views/explore/articles/ArticlesScreen";
import { ListingDetailScreen } from "@/views/explore/directory/ListingDetailScreen";
import { VendorDetailScreen } from "@/views/explore/vendors/VendorDetailScreen";
import { GuideEntryScreen } from "@/views/guide/GuideEntryScreen";
import { AddAngleScreen } from "@/views/identify/AddAngleScreen";
import { HistoryScreen } from "@/views/identify/HistoryScreen";
import { IdentifyItemScreen } from "@/views/identify/IdentifyItemScreen";
import { NarrowDownScreen } from "@/views/identify/NarrowDownScreen";
import { ResultScreen } from "@/views/identify/ResultScreen";
import { AcknowledgementsScreen } from "@/views/legal/AcknowledgementsScreen";
import { PrivacyScreen } from "@/views/legal/PrivacyScreen";
import { TermsScreen } from "@/views/legal/TermsScreen";
import { PaywallScreen } from "@/views/paywall/PaywallScreen";
import { DeleteAccountScreen } from "@/views/profile/DeleteAccountScreen";
import { EditDisplayNameScreen } from "@/views/profile/EditDisplayNameScreen";
import { EditPasswordScreen } from "@/views/profile/EditPasswordScreen";
import { ProfileScreen } from "@/views/profile/ProfileScreen";

const Stack = createStackNavigator<RootStackParamList>();

/** Dragging a photo from near the edge to crop it must not swipe the screen away. */
const CAPTURE_OPTIONS = { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false };

const publicScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="GuideEntry" component={GuideEntryScreen} />
    <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={TransitionPresets.ModalSlideFromBottomIOS}
    />
    <Stack.Screen name="CrystalPosts" component={CrystalPostsScreen} />
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen name="CommunityGuidelines" component={CommunityGuidelinesScreen} />
    <Stack.Screen name="Terms" component={TermsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Acknowledgements" component={AcknowledgementsScreen} />
    <Stack.Screen name="VendorDetail" component={VendorDetailScreen} />
    <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
    <Stack.Screen name="Articles" component={ArticlesScreen} />
    <Stack.Screen
      name="Article"
      component={ArticleScreen}
      getId={({ params }) => params.articleId}
    />
  </>
);

const guestScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="MagicCode" component={MagicCodeScreen} />
  </>
);

const collectorScreens = (
  <>
    <Stack.Screen name="ItemEdit" component={ItemEditScreen} />
    <Stack.Screen name="Categories" component={CategoriesScreen} />
    <Stack.Screen name="CareOverview" component={CareScreen} />
    <Stack.Screen name="ImportItems" component={ImportScreen} />
    <Stack.Screen name="ExportItems" component={ExportScreen} />
    <Stack.Screen name="PrintLabels" component={LabelsScreen} />
    <Stack.Screen name="IdentifyItem" component={IdentifyItemScreen} options={CAPTURE_OPTIONS} />
    <Stack.Screen name="Result" component={ResultScreen} />
    <Stack.Screen name="AddAngle" component={AddAngleScreen} options={CAPTURE_OPTIONS} />
    <Stack.Screen name="NarrowDown" component={NarrowDownScreen} />
    <Stack.Screen name="IdentificationHistory" component={HistoryScreen} />
    <Stack.Screen
      name="ComposePost"
      component={ComposePostScreen}
      options={TransitionPresets.ModalSlideFromBottomIOS}
    />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="EditDisplayName" component={EditDisplayNameScreen} />
    <Stack.Screen name="EditPassword" component={EditPasswordScreen} />
  </>
);

const editorScreens = (
  <>
    <Stack.Screen name="EditorHome" component={EditorHomeScreen} />
    <Stack.Screen name="EditorReferencePhotos" component={ReferencePhotosScreen} />
    <Stack.Screen name="EditorCrystals" component={CrystalListScreen} />
    <Stack.Screen name="EditorCrystalForm" component={CrystalFormScreen} />
    <Stack.Screen name="EditorArticles" component={ArticleListScreen} />
    <Stack.Screen name="EditorArticleForm" component={ArticleFormScreen} />
    <Stack.Screen name="EditorHoroscopes" component={HoroscopeListScreen} />
    <Stack.Screen name="EditorHoroscopeForm" component={HoroscopeFormScreen} />
    <Stack.Screen name="EditorListings" component={ListingListScreen} />
    <Stack.Screen name="EditorListingForm" component={ListingFormScreen} />
    <Stack.Screen name="EditorVendors" component={VendorListScreen} />
    <Stack.Screen name="EditorVendorForm" component={VendorFormScreen} />
    <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
  </>
);

export function RootNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const { data: user } = useAccount();
  // A launch link is resolved before the account has loaded, and only to a registered screen.
  const mayBeEditor = isSignedIn && (user === undefined || user.role === "editor");
  const needsAccountSetup = useSessionStore((state) => state.accountSetupStep !== null);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? "none" : undefined,
        // The default turns swiping back off together with the animation.
        gestureEnabled: Platform.OS === "ios",
        cardStyle: { flex: 1 },
      }}
    >
      {needsAccountSetup ? (
        <Stack.Screen name="AccountSetup" component={AccountSetupScreen} />
      ) : (
        <>
          {publicScreens}
          {isSignedIn ? collectorScreens : guestScreens}
          {mayBeEditor && editorScreens}
        </>
      )}
    </Stack.Navigator>
  );
}
