import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import type { Crystal, Horoscope } from "@/api/generated";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { CrystalRow } from "@/components/crystals/CrystalRow";
import { SignIcon } from "@/components/horoscopes/SignIcon";
import { splitHeadline } from "@/components/horoscopes/splitHeadline";
import { ZODIAC_SIGN_LABELS } from "@/constants/crystalLabels";
import { formatMonthName } from "@/utils/dates";
import { formatSignDates } from "@/utils/zodiac";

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
      <XStack alignItems="center" gap={12}>
        <SignIcon sign={sign} size={46} fill={isHighlighted ? "$surface" : undefined} />
        <YStack flex={1}>
          <Text role="heading" variant="cardTitle">
            {ZODIAC_SIGN_LABELS[sign]}
          </Text>
          <Text variant="small" secondary>
            {formatSignDates(sign)}
          </Text>
        </YStack>
      </XStack>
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
