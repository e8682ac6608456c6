import type { ReactNode } from "react";
import { XStack } from "tamagui";

import type { VendorClaim } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { VERIFICATION_LABELS } from "@/constants/vendorLabels";
import { openWebPage } from "@/services/openWebPage";
import { formatDate } from "@/utils/dates";
import { formatHostname } from "@/utils/formatHostname";

const VERIFICATION_STYLES = {
  self_declared: { icon: "chatbubble-ellipses-outline", fill: "$inputBackground" },
  independently_checked: { icon: "shield-checkmark", fill: "$selectedBackground" },
} as const;

export function ClaimEvidence({ claim }: { claim: VendorClaim }): ReactNode {
  const { statement, verification, reviewedOn, isReviewDue, sourceUrl } = claim;

  return (
    <>
      <Text>{statement}</Text>
      <XStack flexWrap="wrap" alignItems="center" gap={8}>
        <Badge label={VERIFICATION_LABELS[verification]} {...VERIFICATION_STYLES[verification]} />
        <Text variant="small" secondary>
          Reviewed {formatDate(reviewedOn)}
        </Text>
      </XStack>
      {isReviewDue && (
        <Notice
          icon="time-outline"
          fill="$warningBackground"
          message="We last read this over a year ago. It may have changed."
        />
      )}
      <TextLink
        label={`Source: ${formatHostname(sourceUrl)}`}
        icon="open-outline"
        onPress={() => openWebPage(sourceUrl)}
        marginBottom={-12}
        borderTopWidth={1}
        borderColor="$border"
      />
    </>
  );
}
