import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { BILLING_PERIODS } from "./planWording";

import { SelectableCard } from "@/components/SelectableCard";
import { SelectionIcon } from "@/components/SelectionIcon";
import { Text } from "@/components/Text";
import { PLAN_LABELS } from "@/constants/plans";
import type { BillingPlan } from "@/services/billing/Billing";

interface PlanOptionProps {
  plan: BillingPlan;
  saving?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, saving, isSelected, onPress }: PlanOptionProps): ReactNode {
  return (
    <SelectableCard
      role="radio"
      isSelected={isSelected}
      onPress={onPress}
      gap={10}
      paddingHorizontal={12}
      paddingVertical={10}
    >
      <SelectionIcon isSelected={isSelected} />
      <YStack flex={1}>
        <XStack flexWrap="wrap" alignItems="center" columnGap={8}>
          <Text bold>{PLAN_LABELS[plan.id]}</Text>
          {saving ? (
            <Text variant="small" bold color="$confidenceText">
              {saving}
            </Text>
          ) : null}
        </XStack>
        <Text variant="small" secondary>
          Billed once a {BILLING_PERIODS[plan.id]}
        </Text>
      </YStack>
      <Text bold>{plan.formattedPrice}</Text>
    </SelectableCard>
  );
}
