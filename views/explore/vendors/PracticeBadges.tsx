import type { ReactNode } from "react";
import { XStack } from "tamagui";

import type { VendorClaim } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Notice } from "@/components/Notice";
import { describeClaims, isIndependentlyChecked } from "@/components/vendors/describeVendor";
import { PRACTICE_ICONS, PRACTICE_LABELS } from "@/constants/vendorLabels";

const CHECKED_BADGE_STYLE = {
  icon: "shield-checkmark",
  fill: "$selectedBackground",
} as const;

export function PracticeBadges({ claims }: { claims: VendorClaim[] }): ReactNode {
  if (claims.length === 0)
    return <Notice icon="help-circle-outline" message={describeClaims(claims)} />;

  return (
    <XStack flexWrap="wrap" gap={6}>
      {claims.map((claim) => (
        <Badge
          key={claim.practice}
          isCompact
          label={PRACTICE_LABELS[claim.practice]}
          icon={PRACTICE_ICONS[claim.practice]}
          {...(isIndependentlyChecked(claim) && CHECKED_BADGE_STYLE)}
        />
      ))}
    </XStack>
  );
}
