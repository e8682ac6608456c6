import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import { FeatureRow } from "@/components/FeatureRow";
import { formatCount } from "@/utils/formatCount";

export function DeletedDataList({ itemCount }: { itemCount: number }): ReactNode {
  return (
    <Card gap={14}>
      <FeatureRow
        icon="file-tray-full-outline"
        label={
          itemCount > 0
            ? `Your collection of ${formatCount(itemCount, "stone")}`
            : "Your collection"
        }
        description="Every photo, note, intention and category"
      />
      <FeatureRow
        icon="aperture-outline"
        label="Your identifications"
        description="Their results and photos"
      />
      <FeatureRow
        icon="people-outline"
        label="Your community activity"
        description="Posts, likes, reports and blocks"
      />
      <FeatureRow
        icon="person-outline"
        label="Your account"
        description="Email address, display name and password"
      />
    </Card>
  );
}
