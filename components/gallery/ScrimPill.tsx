import { styled, XStack } from "tamagui";

/** Keeps small white content legible over any photo. */
export const ScrimPill = styled(XStack, {
  position: "absolute",
  alignItems: "center",
  gap: 5,
  minHeight: 24,
  margin: 10,
  paddingHorizontal: 9,
  borderRadius: "$pill",
  backgroundColor: "$scrim",
  pointerEvents: "none",
});
