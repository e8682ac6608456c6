import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Card } from "@/components/Card";
import { SpecimenCard } from "@/components/SpecimenCard";
import { Text } from "@/components/Text";
import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";

interface IntroCardProps {
  title: string;
  message: string;
  specimen: keyof typeof FEATURED_ARTWORK;
}

export function IntroCard({ title, message, specimen }: IntroCardProps): ReactNode {
  return (
    <Card
      flexDirection="row"
      alignItems="center"
      gap={14}
      padding={18}
      paddingVertical={24}
      backgroundColor="$accentBackground"
    >
      <YStack flex={1} gap={6}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text color="$accentText">{message}</Text>
      </YStack>
      <SpecimenCard specimen={FEATURED_ARTWORK[specimen]} width={92} rotate="5deg" />
    </Card>
  );
}
