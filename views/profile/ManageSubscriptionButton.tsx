import type { ReactNode } from "react";

import { Button, type ButtonVariant } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { useManageSubscription } from "@/hooks/billing";

export function ManageSubscriptionButton({ variant }: { variant: ButtonVariant }): ReactNode {
  const management = useManageSubscription();

  return (
    <>
      <InlineError error={management.error} />
      <Button
        label="Manage subscription"
        variant={variant}
        isLoading={management.isPending}
        onPress={() => management.mutate()}
      />
    </>
  );
}
