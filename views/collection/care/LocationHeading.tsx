import type { ReactNode } from "react";
import { XStack } from "tamagui";

import type { CareGroup } from "./careGroups";

import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";

export function LocationHeading({ location, atRiskCount }: CareGroup): ReactNode {
  return (
    <XStack alignItems="center" gap={12} paddingTop={16} paddingBottom={8}>
      <Text role="heading" variant="sectionLabel" flex={1}>
        {location || "No storage location"}
      </Text>
      {atRiskCount > 0 && (
        <Badge
          isCompact
          label={`${atRiskCount} to move`}
          icon="alert-circle"
          fill="$dangerBackground"
          colour="$dangerText"
        />
      )}
    </XStack>
  );
}
