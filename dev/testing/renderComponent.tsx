import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { TamaguiProvider } from "tamagui";

import { tamaguiConfig } from "@/tamagui.config";

/** Renders a component that needs only the theme. Screens are tested with `renderApp`. */
export function renderComponent(element: ReactElement): void {
  render(element, {
    wrapper: ({ children }) => (
      <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
        {children}
      </TamaguiProvider>
    ),
  });
}
