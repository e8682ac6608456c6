import { type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { CheckoutNotice } from "./CheckoutNotice";
import { PlanOption } from "./PlanOption";
import { BILLING_PERIODS, formatYearlySaving } from "./planWording";

import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { LegalLinks } from "@/components/LegalLinks";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { APP_STORE } from "@/constants/plans";
import { type CheckoutRequest, useCheckout } from "@/hooks/billing";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import type { BillingPlans } from "@/services/billing/Billing";
import { useIsSignedIn } from "@/stores/session";

interface PlanFormProps {
  plans: BillingPlans;
  onPaid: () => void;
}

export function PlanForm({ plans, onPaid }: PlanFormProps): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn();
  const checkout = useCheckout(onPaid);
  const [selectedPlanId, setSelectedPlanId] = useState(plans[0].id);

  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const period = BILLING_PERIODS[selectedPlan.id];

  function startCheckout(request: CheckoutRequest): void {
    requireSignIn(() => checkout.mutate(request));
  }

  return (
    <>
      <YStack role="radiogroup" aria-label="Plans" gap={8}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            saving={plan.id === "yearly" ? formatYearlySaving(plans) : undefined}
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </YStack>
      {!checkout.error && <OfflineBanner detail="Connect to subscribe." />}
      <CheckoutNotice result={checkout.data} />
      <InlineError error={checkout.error} detail="Your plan hasn't changed." />
      <Button
        label={
          isSignedIn
            ? `Subscribe for ${selectedPlan.formattedPrice} a ${period}`
            : "Sign in to subscribe"
        }
        disabled={isOffline}
        isLoading={checkout.isPending}
        onPress={() => startCheckout({ type: "purchase", planId: selectedPlan.id })}
      />
      <YStack>
        <Text variant="small" color="$accentText" textAlign="center">
          Renews each {period} until you cancel in {APP_STORE.name}. Your stones stay either way.
        </Text>
        <LegalLinks>
          <TextLink
            role="button"
            label="Restore purchase"
            disabled={isOffline || checkout.isPending}
            onPress={() => startCheckout({ type: "restore" })}
          />
        </LegalLinks>
      </YStack>
    </>
  );
}
