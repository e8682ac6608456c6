import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "tamagui";

import type { ZodiacSign } from "@/api/generated";
import { useThemeColour } from "@/hooks/useThemeColour";
import type { ThemeColour } from "@/tamagui.config";
import { buildSvgSource } from "@/utils/buildSvgSource";

const LETTER_M_PATH =
  "M3 5c1.5 0 2 1 2 2.5V16M5 7.5a2.25 2.5 0 0 1 4.5 0V16M9.5 7.5a2.25 2.5 0 0 1 4.5 0V15";

/** Strokes in a 24 × 24 view box. Ionicons has no signs, and phones draw Unicode's as emoji. */
const SIGN_PATHS: Record<ZodiacSign, string> = {
  aries: "M12 20C12 12 10.5 5 7 5a3 3 0 0 0-2 5.3M12 20C12 12 13.5 5 17 5a3 3 0 0 1 2 5.3",
  taurus: "M12 10a5 5 0 1 0 0 10a5 5 0 1 0 0-10M5 4c2.5 0 2.5 6 7 6s4.5-6 7-6",
  gemini: "M5 4q7 4 14 0M5 20q7-4 14 0M9 5.7v12.6M15 5.7v12.6",
  cancer:
    "M4 10a3 3 0 1 0 6 0a3 3 0 1 0-6 0c0-5 9-7 16-3M20 14a3 3 0 1 0-6 0a3 3 0 1 0 6 0c0 5-9 7-16 3",
  leo: "M10 14a3 3 0 1 0-6 0a3 3 0 1 0 6 0c0-2.5-1.5-4-1.5-6a4 4 0 0 1 8 0c0 3-2.5 6-2.5 9.5a2.7 2.7 0 0 0 5 1.2",
  virgo: `${LETTER_M_PATH}c0 3 2 5 5 5M14 11c2-3 6-2 6 1.5c0 3.5-4 6.5-8 7`,
  libra: "M4 19h16M4 14.5h5a5 5 0 1 1 6 0h5",
  scorpio: `${LETTER_M_PATH}c0 2 1 3 3 3h4M18.5 15.5L21 18l-2.5 2.5`,
  sagittarius: "M5 19L19 5M12 5h7v7M7 11l6 6",
  capricorn:
    "M3 5c2 0 3 1 3.5 3L8 14l1.5-6c0.5-2 1-3 2.2-3c1.5 0 2 2 2 5c0 5 0.8 8.5 4 8.5a3 3 0 1 0-2.9-3.7C14 18 13 20 10 20",
  aquarius: "M3 10l4-3l2 3l4-3l2 3l4-3l2 3M3 17l4-3l2 3l4-3l2 3l4-3l2 3",
  pisces: "M5 4c6 4 6 12 0 16M19 4c-6 4-6 12 0 16M5 12h14",
};

interface SignIconProps {
  sign: ZodiacSign;
  size?: number;
  fill?: ThemeColour;
}

/** Decoration: the sign's symbol in a circle. */
export function SignIcon({
  sign,
  size = 38,
  fill = "$confidenceBackground",
}: SignIconProps): ReactNode {
  const colour = useThemeColour("$confidenceText");
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="144" height="144" viewBox="-8 -8 40 40">` +
    `<path d="${SIGN_PATHS[sign]}" fill="none" stroke="${colour}" stroke-width="1.9" ` +
    `stroke-linecap="round" stroke-linejoin="round"/></svg>`;

  return (
    <View aria-hidden width={size} height={size} borderRadius="$pill" backgroundColor={fill}>
      <Image
        accessibilityLabel=""
        cachePolicy="memory"
        source={buildSvgSource(svg)}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
