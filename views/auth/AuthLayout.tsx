import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { XStack, YStack } from "tamagui";

import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { SpecimenCard } from "@/components/SpecimenCard";
import { StackHeader } from "@/components/StackHeader";
import { Text } from "@/components/Text";
import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";

/** On a shorter screen the cards would push the form's button out of view. */
const MIN_HEIGHT_FOR_CARDS = 700;

interface AuthLayoutProps {
  title: string;
  message: string;
  canGoBack?: boolean;
  children: ReactNode;
}

export function AuthLayout({
  title,
  message,
  canGoBack = true,
  children,
}: AuthLayoutProps): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <Screen backgroundColor="$accentBackground">
      {canGoBack ? <StackHeader buttonVariant="warm" /> : <YStack height={32} />}
      <ScreenBody>
        {height >= MIN_HEIGHT_FOR_CARDS && <SpecimenCardRow />}
        <YStack gap={4}>
          <Text role="heading" variant="welcome">
            {title}
          </Text>
          <Text color="$accentText">{message}</Text>
        </YStack>
        {children}
      </ScreenBody>
    </Screen>
  );
}

function SpecimenCardRow(): ReactNode {
  const { agate, amethyst, malachite } = FEATURED_ARTWORK;

  return (
    <XStack alignItems="flex-end" justifyContent="center" paddingVertical={12}>
      <SpecimenCard specimen={malachite} width={112} rotate="-9deg" />
      <SpecimenCard specimen={amethyst} width={140} marginHorizontal={-14} zIndex={1} />
      <SpecimenCard specimen={agate} width={112} rotate="8deg" />
    </XStack>
  );
}
