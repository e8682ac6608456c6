import type { ReactNode } from "react";
import { View } from "tamagui";

import { Notice } from "@/components/Notice";
import { GRID_GAP } from "@/constants/layout";
import { useAccount } from "@/hooks/account";
import { useItems } from "@/hooks/items";

/** Explains the downgrade rule to a user who holds more items than their plan now allows. */
export function OverLimitNotice(): ReactNode {
  const itemLimit = useAccount().data?.itemLimit ?? Infinity;
  const itemCount = useItems().data?.length ?? 0;
  if (itemCount <= itemLimit) return null;

  return (
    <View paddingHorizontal={GRID_GAP / 2} paddingBottom={12}>
      <Notice
        fill="$accentSubtle"
        message={`Every stone is still yours to see and edit. To add more, subscribe or keep fewer than ${itemLimit}.`}
      />
    </View>
  );
}
