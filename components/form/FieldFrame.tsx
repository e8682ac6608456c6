import { styled, XStack } from "tamagui";

export const FieldFrame = styled(XStack, {
  alignItems: "center",
  minHeight: "$control",
  borderWidth: 1,
  borderColor: "$fieldBorder",
  borderRadius: "$control",
  backgroundColor: "$surface",

  variants: {
    isFocused: { true: { borderColor: "$link" } },
    isInvalid: { true: { borderColor: "$dangerText" } },
  } as const,
});
