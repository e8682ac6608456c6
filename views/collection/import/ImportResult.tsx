import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { ImportReport } from "@/api/generated";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScreenBody } from "@/components/ScreenBody";
import { formatCount } from "@/utils/formatCount";

export function ImportResult({ report }: { report: ImportReport }): ReactNode {
  const navigation = useNavigation();
  // After a lost response, the repeated request finds every row already imported.
  const title =
    report.newCount > 0 ? `${formatCount(report.newCount, "stone")} added` : "Your stones are in";

  return (
    <ScreenBody>
      <EmptyState title={title} message="Open any stone to give it a photo.">
        <Button label="See your collection" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScreenBody>
  );
}
