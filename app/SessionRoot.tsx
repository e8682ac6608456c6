import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";

import { CollectionSync } from "./CollectionSync";
import { RootNavigator } from "./RootNavigator";
import { SheetBackground } from "./SheetBackground";
import { ThemeProvider, useSystemThemeName } from "./ThemeProvider";
import { linking } from "./linking";
import { NAVIGATION_THEMES } from "./navigationThemes";

import { persistOfflineQueries } from "@/api/offlineQuery";
import { createQueryClient } from "@/api/queryClient";
import { Toast } from "@/components/Toast";
import { watchGuide } from "@/hooks/crystals";

/**
 * Everything that belongs to one user: the query cache and the screens. It is remounted when the
 * token changes, so the next user starts on Home with none of the previous user's data.
 */
export function SessionRoot(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const themeName = useSystemThemeName();

  useEffect(() => persistOfflineQueries(queryClient), [queryClient]);
  useEffect(() => watchGuide(queryClient), [queryClient]);

  // Sheets render inside ThemeProvider, so it comes after the providers that they need.
  return (
    <QueryClientProvider client={queryClient}>
      <CollectionSync />
      <NavigationContainer
        linking={linking}
        theme={NAVIGATION_THEMES[themeName]}
        onReady={SplashScreen.hide}
      >
        <ThemeProvider>
          <SheetBackground>
            <RootNavigator />
          </SheetBackground>
          <Toast />
        </ThemeProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
