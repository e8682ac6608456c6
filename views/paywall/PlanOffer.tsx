import type { ReactNode } from "react";

import { PlanForm } from "./PlanForm";

import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { LegalLinks } from "@/components/LegalLinks";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { useBillingPlans } from "@/hooks/billing";

/** The store's plans, else its error, else a skeleton. */
export function PlanOffer({ onPaid }: { onPaid: () => void }): ReactNode {
  const { data: plans, error, refetch } = useBillingPlans();

  if (plans) return <PlanForm plans={plans} onPaid={onPaid} />;

  if (error) {
    return (
      <>
        <InlineError error={error} detail="We couldn't load the plans. Yours hasn't changed." />
        <Button label="Retry" icon="refresh" onPress={() => refetch()} />
        <LegalLinks />
      </>
    );
  }

  return (
    <Skeleton>
      <SkeletonBlock height={60} borderRadius="$card" backgroundColor="$warningBackground" />
      <SkeletonBlock height={60} borderRadius="$card" backgroundColor="$warningBackground" />
      <SkeletonBlock
        height="$control"
        borderRadius="$control"
        backgroundColor="$warningBackground"
      />
    </Skeleton>
  );
}
