import { styled } from "tamagui";

import { Card } from "./Card";

/** A card of MenuRows or ListRows, which bring their own vertical padding. */
export const RowGroup = styled(Card, { gap: 0, paddingVertical: 4 });
