import type { ReactNode } from "react";
import { YStack } from "tamagui";

import type { Crystal, Horoscope } from "@/api/generated";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { CrystalRow } from "@/components/crystals/CrystalRow";
import { SignHeading } from "@/components/horoscopes/SignHeading";
import { splitHeadline } from "@/components/horoscopes/splitHeadline";
import { formatMonthName } from "@/utils/dates";

interface HoroscopeCardProps {
  horoscope: Horoscope;
  crystal: Crystal | undefined;
  isHighlighted: boolean;
}

export function HoroscopeCard({
  horoscope,
  crystal,
  isHighlighted,
}: HoroscopeCardProps): ReactNode {
  const { sign, month, text } = horoscope;
  const { headline, remainder } = splitHeadline(text);

  return (
    <Card gap={12} backgroundColor={isHighlighted ? "$confidenceBackground" : "$surface"}>
      <SignHeading sign={sign} iconFill={isHighlighted ? "$surface" : undefined} />
      <YStack gap={4}>
        <Text bold>{headline}</Text>
        {remainder !== "" && <Text lineHeight={23}>{remainder}</Text>}
      </YStack>
      {crystal && (
        <CrystalRow
          crystal={crystal}
          description={`Stone for ${formatMonthName(month)}`}
          paddingLeft={12}
          paddingRight={8}
          borderRadius="$control"
          backgroundColor={isHighlighted ? "$surface" : "$background"}
        />
      )}
    </Card>
  );
}
