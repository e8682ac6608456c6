import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { TamaguiProvider } from "tamagui";

import { tamaguiConfig } from "@/tamagui.config";

export function useSystemThemeName(): "light" | "dark" {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={useSystemThemeName()}>
      <StatusBar style="auto" />
      {children}
    </TamaguiProvider>
  );
}
