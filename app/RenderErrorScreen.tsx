import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { ThemeProvider } from "./ThemeProvider";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { useContactSupport } from "@/hooks/useContactSupport";

/** Replaces the whole session, so it can use neither navigation nor queries. */
export function RenderErrorScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const contactSupport = useContactSupport();

  // After an error in the first render, the splash screen is still showing.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider>
      <Screen backgroundColor="$accentBackground">
        <ScreenBody>
          <EmptyState
            specimen="agate"
            title="Something went wrong"
            message="That was our fault, not yours. Everything you've saved is safe."
          >
            <Button label="Restart Druzy" icon="refresh" onPress={onRestart} />
            <Button
              label="Tell us what happened"
              icon="mail-outline"
              variant="warm"
              onPress={() => contactSupport("Druzy stopped working")}
            />
          </EmptyState>
        </ScreenBody>
      </Screen>
    </ThemeProvider>
  );
}
