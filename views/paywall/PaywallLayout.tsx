import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { YStack } from "tamagui";

import { StoneShelf } from "./StoneShelf";

import { FeatureRow } from "@/components/FeatureRow";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { StackHeader } from "@/components/StackHeader";
import { Text } from "@/components/Text";

/** On a shorter screen the picture would push the plans and their button out of view. */
const MIN_HEIGHT_FOR_PICTURE = 760;

interface PaywallLayoutProps {
  message: string;
  children: ReactNode;
}

export function PaywallLayout({ message, children }: PaywallLayoutProps): ReactNode {
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;

  return (
    <Screen backgroundColor="$accentBackground">
      <StackHeader isModal buttonVariant="warm" />
      <ScreenBody>
        {isTall && <StoneShelf />}
        <YStack gap={4}>
          <Text role="heading" variant={isTall ? "welcome" : "pageTitle"}>
            Room for every stone
          </Text>
          <Text color="$accentText">{message}</Text>
        </YStack>
        <YStack gap={8} marginBottom={4}>
          <FeatureRow icon="aperture" fill="$warningBackground" label="Unlimited identifications" />
          <FeatureRow
            icon="file-tray-full"
            fill="$warningBackground"
            label="A collection of any size"
          />
        </YStack>
        {children}
      </ScreenBody>
    </Screen>
  );
}
