import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Text } from "../Text";

import { SignIcon } from "./SignIcon";

import type { ZodiacSign } from "@/api/generated";
import { ZODIAC_SIGN_LABELS } from "@/constants/crystalLabels";
import type { ThemeColour } from "@/tamagui.config";
import { formatSignDates } from "@/utils/zodiac";

interface SignHeadingProps {
  sign: ZodiacSign;
  iconFill?: ThemeColour;
}

export function SignHeading({ sign, iconFill }: SignHeadingProps): ReactNode {
  return (
    <XStack alignItems="center" gap={12}>
      <SignIcon sign={sign} size={46} fill={iconFill} />
      <YStack flex={1}>
        <Text role="heading" variant="cardTitle">
          {ZODIAC_SIGN_LABELS[sign]}
        </Text>
        <Text variant="small" secondary>
          {formatSignDates(sign)}
        </Text>
      </YStack>
    </XStack>
  );
}
