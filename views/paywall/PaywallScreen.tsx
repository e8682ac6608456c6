import type { ReactNode } from "react";

import { PaywallLayout } from "./PaywallLayout";
import { PendingActivation } from "./PendingActivation";
import { PlanOffer } from "./PlanOffer";
import { describePaywallReason } from "./describePaywallReason";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FeatureRow } from "@/components/FeatureRow";
import type { ScreenProps } from "@/constants/routes";
import { useAccount } from "@/hooks/account";
import { useEntitlement, useRefreshPlan } from "@/hooks/billing";
import { useFinishScreen } from "@/hooks/useFinishScreen";
import { hasUnlimitedPlan } from "@/utils/hasUnlimitedPlan";

export function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">): ReactNode {
  const { data: user } = useAccount();
  const { data: entitlement } = useEntitlement();
  const planRefresh = useRefreshPlan();
  const finishScreen = useFinishScreen();

  function activatePlan(): void {
    planRefresh.mutate(undefined, {
      onSuccess: (refreshedUser) => {
        if (hasUnlimitedPlan(refreshedUser)) {
          finishScreen(`Thank you. Your ${refreshedUser.plan} plan is active.`);
        }
      },
    });
  }

  if (user && hasUnlimitedPlan(user)) {
    return (
      <PaywallLayout message="All of this is already yours. Thank you.">
        <Card>
          <FeatureRow
            icon="checkmark"
            fill="$selectedBackground"
            label={`You're on the ${user.plan} plan`}
            description="Change or cancel it from your profile."
          />
        </Card>
        <Button label="Done" onPress={navigation.goBack} />
      </PaywallLayout>
    );
  }

  // The entitlement covers a payment made before this screen opened, so it is not sold twice.
  const hasPaid = !planRefresh.isIdle || Boolean(entitlement);
  if (hasPaid) {
    return (
      <PaywallLayout message="Thank you for subscribing. There's one step left.">
        <PendingActivation planRefresh={planRefresh} onActivate={activatePlan} />
      </PaywallLayout>
    );
  }

  return (
    <PaywallLayout message={describePaywallReason(route.params?.reason, user)}>
      <PlanOffer onPaid={activatePlan} />
    </PaywallLayout>
  );
}
