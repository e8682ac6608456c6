import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { ClaimEvidence } from "./ClaimEvidence";

import type { Practice, VendorClaim } from "@/api/generated";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { PRACTICE_DESCRIPTIONS, PRACTICE_ICONS, PRACTICE_LABELS } from "@/constants/vendorLabels";

interface PracticeCardProps {
  practice: Practice;
  claim: VendorClaim | undefined;
}

export function PracticeCard({ practice, claim }: PracticeCardProps): ReactNode {
  return (
    <Card gap={10}>
      <XStack alignItems="center" gap={10}>
        <IconCircle
          icon={PRACTICE_ICONS[practice]}
          fill={claim ? "$accent" : "$inputBackground"}
          colour={claim ? "$text" : "$textSecondary"}
        />
        <YStack flex={1}>
          <Text role="heading" bold secondary={!claim}>
            {PRACTICE_LABELS[practice]}
          </Text>
          <Text variant="small" secondary>
            {PRACTICE_DESCRIPTIONS[practice]}
          </Text>
        </YStack>
      </XStack>
      {claim ? (
        <ClaimEvidence claim={claim} />
      ) : (
        <Notice icon="help-circle-outline" message="No claim on record, so no badge." />
      )}
    </Card>
  );
}
