import type { ReactNode } from "react";

import { AllowanceMeter } from "./AllowanceMeter";
import { summariseCredits, summariseItemCount } from "./summariseAllowances";

import type { User } from "@/api/generated";
import { Card } from "@/components/Card";
import { useItems } from "@/hooks/items";

export function Allowances({ user }: { user: User }): ReactNode {
  const { data: items } = useItems();

  return (
    <Card gap={12} borderRadius="$control">
      <AllowanceMeter label="Identifications" {...summariseCredits(user)} />
      {items && (
        <AllowanceMeter label="Stones" {...summariseItemCount(items.length, user.itemLimit)} />
      )}
    </Card>
  );
}
