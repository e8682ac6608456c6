import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { YStack } from "tamagui";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CreditBadge } from "@/components/CreditBadge";
import { SpecimenCard } from "@/components/SpecimenCard";
import { Text } from "@/components/Text";
import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";
import { useIsSignedIn } from "@/stores/session";

/** The margins, and a text column that fits the credit badge on one line. */
const RESERVED_WIDTH = 256;
const MAX_CARD_WIDTH = 120;

export function HomeHero(): ReactNode {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { width } = useWindowDimensions();

  return (
    <Card flexDirection="row" alignItems="center" gap={0} backgroundColor="$accentBackground">
      <YStack flex={1} alignItems="flex-start" gap={10} padding={2}>
        <Text variant="cardTitle">What did you bring home?</Text>
        {isSignedIn ? (
          <CreditBadge fill="$surface" />
        ) : (
          <Badge icon="sparkles" label="Free to start" fill="$surface" colour="$confidenceText" />
        )}
        <Button
          label="Identify a stone"
          icon="camera"
          onPress={() => navigation.navigate("Tabs", { screen: "Identify" })}
        />
      </YStack>
      <SpecimenCard
        specimen={FEATURED_ARTWORK.fluorite}
        width={Math.min(width - RESERVED_WIDTH, MAX_CARD_WIDTH)}
        rotate="7deg"
      />
    </Card>
  );
}
