import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ComponentType, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "./ErrorBoundary";
import { SessionRoot } from "./SessionRoot";
import { persistSession, restoreSession } from "./persistSession";
import { watchAppFocus, watchConnectivity } from "./watchDevice";

import { configureApiClient } from "@/api/client";
import { FONT_FAMILIES } from "@/constants/fonts";
import { type Services, ServicesContext } from "@/services/Services";
import { useSessionStore } from "@/stores/session";

const FONTS = {
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  ...Ionicons.font,
};

/** Builds the root component. Each entry point calls it with its own services. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  configureApiClient(services);
  restoreSession(services.tokenStore);

  return function App(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const token = useSessionStore((state) => state.token);

    useEffect(() => persistSession(services), []);
    useEffect(() => watchConnectivity(), []);
    useEffect(() => watchAppFocus(), []);

    if (!areFontsLoaded && !fontError) return null;

    return (
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ErrorBoundary>
                <SessionRoot key={token} />
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    );
  };
}
