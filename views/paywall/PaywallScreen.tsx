import * as Haptics from "expo-haptics";
import type { ReactNode } from "react";

import { PaywallLayout } from "./PaywallLayout";
import { PendingActivation } from "./PendingActivation";
import { PlanOffer } from "./PlanOffer";
import { describePaywallReason } from "./describePaywallReason";

import type { User } from "@/api/generated";
import { Button } from "@/components/Button";
import type { ScreenProps } from "@/constants/routes";
import { useAccount } from "@/hooks/account";
import { useEntitlement, useRefreshPlan } from "@/hooks/billing";
import { showToast } from "@/stores/toast";
import { hasUnlimitedPlan } from "@/utils/hasUnlimitedPlan";

export function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">): ReactNode {
  const { data: user } = useAccount();
  const { data: entitlement } = useEntitlement();
  const planRefresh = useRefreshPlan();

  function finishActivation(refreshedUser: User): void {
    if (!hasUnlimitedPlan(refreshedUser)) return;
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showToast(`Thank you. Your ${refreshedUser.plan} plan is active.`);
    // Once this screen has lost focus, going back would close another one.
    if (navigation.isFocused()) navigation.goBack();
  }

  function activatePlan(): void {
    planRefresh.mutate(undefined, { onSuccess: finishActivation });
  }

  if (user && hasUnlimitedPlan(user)) {
    return (
      <PaywallLayout message={`You're on the ${user.plan} plan, so all of this is already yours.`}>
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
