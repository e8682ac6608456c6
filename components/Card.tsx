import { styled, View } from "tamagui";

export const Card = styled(View, {
  gap: 8,
  padding: 14,
  borderRadius: "$card",
  backgroundColor: "$surface",
});
