import { styled } from "tamagui";

import { Card } from "@/components/Card";

export const FieldCard = styled(Card, { gap: 12 });
