import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { BILLING_PERIODS } from "./planWording";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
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
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={10}
      paddingHorizontal={12}
      paddingVertical={10}
      borderWidth={2}
      borderRadius="$card"
      borderColor={isSelected ? "$selectedBorder" : "$surface"}
      backgroundColor={isSelected ? "$selectedBackground" : "$surface"}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        colour={isSelected ? "$selectedBorder" : "$textSecondary"}
      />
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
    </Touchable>
  );
}
