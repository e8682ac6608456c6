import type { ReactNode } from "react";

import { QuotaMeter } from "./QuotaMeter";
import { summariseCredits, summariseItemCount } from "./summariseQuotas";

import type { User } from "@/api/generated";
import { Card } from "@/components/Card";
import { useItems } from "@/hooks/items";

export function Quotas({ user }: { user: User }): ReactNode {
  const { data: items } = useItems();

  return (
    <Card gap={12} borderRadius="$control">
      <QuotaMeter label="Identifications" {...summariseCredits(user)} />
      {items && <QuotaMeter label="Stones" {...summariseItemCount(items.length, user.itemLimit)} />}
    </Card>
  );
}
