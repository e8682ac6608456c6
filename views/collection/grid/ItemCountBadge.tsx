import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/Badge";
import { useAccount } from "@/hooks/account";
import { useItems } from "@/hooks/items";
import { formatCount } from "@/utils/formatCount";

/** "18/25" on the free plan, and the count alone on an unlimited one. */
export function ItemCountBadge(): ReactNode {
  const itemCount = useItems().data?.length;
  const itemLimit = useAccount().data?.itemLimit;
  if (itemCount === undefined || itemLimit === undefined) return null;

  if (itemLimit === null) {
    return (
      <View accessible aria-label={formatCount(itemCount, "stone")}>
        <Badge label={itemCount.toLocaleString("en-GB")} />
      </View>
    );
  }

  return (
    <View accessible aria-label={`${itemCount} of ${itemLimit} stones`}>
      <Badge
        label={`${itemCount}/${itemLimit}`}
        fill={itemCount >= itemLimit ? "$warningBackground" : "$inputBackground"}
      />
    </View>
  );
}
