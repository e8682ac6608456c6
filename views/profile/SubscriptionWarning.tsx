import type { ReactNode } from "react";

import { ManageSubscriptionButton } from "./ManageSubscriptionButton";

import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { APP_STORE } from "@/constants/plans";
import { useAccount } from "@/hooks/account";
import { hasUnlimitedPlan } from "@/utils/hasUnlimitedPlan";

/** A free user sees only a notice: the store may hold a payment that the server has not seen. */
export function SubscriptionWarning(): ReactNode {
  const { data: user } = useAccount();
  const message = `Deleting your account doesn't cancel a subscription. Any paid plan renews until you cancel it in ${APP_STORE.name}.`;

  if (!user || !hasUnlimitedPlan(user)) return <Notice message={message} />;

  return (
    <Card backgroundColor="$warningBackground">
      <Text bold>Cancel your {user.plan} plan first</Text>
      <Text variant="small">{message}</Text>
      <ManageSubscriptionButton variant="surface" />
    </Card>
  );
}
