import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import type { User } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FeatureRow } from "@/components/FeatureRow";
import { InlineError } from "@/components/InlineError";
import { Notice } from "@/components/Notice";
import { useContactSupport } from "@/hooks/useContactSupport";

interface PendingActivationProps {
  planRefresh: UseMutationResult<User, Error, void>;
  onActivate: () => void;
}

/** Shown while the store has taken a payment that the server has not yet confirmed. */
export function PendingActivation({ planRefresh, onActivate }: PendingActivationProps): ReactNode {
  const contactSupport = useContactSupport();

  return (
    <>
      <Card>
        <FeatureRow
          icon="checkmark"
          fill="$selectedBackground"
          label="Your payment went through"
          description="Activating won't charge you again."
        />
      </Card>
      <InlineError error={planRefresh.error} />
      {planRefresh.isSuccess && (
        <Notice
          fill="$warningBackground"
          message="The store hasn't confirmed a plan for this account yet. Try again in a minute, or sign in to the account that bought it."
        />
      )}
      <Button label="Activate my plan" isLoading={planRefresh.isPending} onPress={onActivate} />
      <Button
        label="Contact support"
        icon="mail-outline"
        variant="warm"
        onPress={() => contactSupport("My plan isn't active")}
      />
    </>
  );
}
