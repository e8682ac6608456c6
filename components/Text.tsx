import { type GetProps, styled, Text as TamaguiText } from "tamagui";

import { MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE } from "@/constants/fonts";

export const Text = styled(TamaguiText, {
  color: "$text",
  fontFamily: "$body",
  fontSize: 15,
  lineHeight: 21,
  textAlign: "left",
  maxFontSizeMultiplier: MAX_FONT_SCALE,

  variants: {
    variant: {
      small: { fontSize: 13, lineHeight: 18 },
      sectionLabel: {
        color: "$textSecondary",
        fontFamily: "$heading",
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.7,
        textTransform: "uppercase",
      },
      cardTitle: {
        fontFamily: "$heading",
        fontSize: 20,
        lineHeight: 25,
        letterSpacing: -0.3,
        maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
      },
      pageTitle: {
        fontFamily: "$heading",
        fontSize: 24,
        lineHeight: 32,
        letterSpacing: -0.5,
        maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
      },
      welcome: {
        fontFamily: "$heading",
        fontSize: 30,
        lineHeight: 38,
        letterSpacing: -0.7,
        maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
      },
    },
    bold: { true: { fontFamily: "$heading" } },
    secondary: { true: { color: "$textSecondary" } },
  } as const,
});

export type TextProps = GetProps<typeof Text>;
