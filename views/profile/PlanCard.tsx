import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { ManageSubscriptionButton } from "./ManageSubscriptionButton";
import { Quotas } from "./Quotas";
import { summarisePlan } from "./summarisePlan";

import type { User } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { hasUnlimitedPlan } from "@/utils/hasUnlimitedPlan";

export function PlanCard({ user }: { user: User }): ReactNode {
  const navigation = useNavigation();
  const { title, status, description } = summarisePlan(user);

  return (
    <Card backgroundColor="$accentBackground">
      <YStack gap={2} marginBottom={2}>
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap={4}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {status && <Badge {...status} fill="$surface" />}
        </XStack>
        {description ? (
          <Text variant="small" color="$accentText">
            {description}
          </Text>
        ) : null}
      </YStack>
      <Quotas user={user} />
      {!hasUnlimitedPlan(user) && (
        <Button label="See plans" icon="sparkles" onPress={() => navigation.navigate("Paywall")} />
      )}
      <ManageSubscriptionButton variant="warm" />
    </Card>
  );
}
