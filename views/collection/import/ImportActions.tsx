import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { getImportOutcome } from "./importOutcome";

import type { ImportReport } from "@/api/generated";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { formatCount } from "@/utils/formatCount";

interface ImportActionsProps {
  report: ImportReport;
  isChecking: boolean;
  isImporting: boolean;
  error: Error | null;
  onConfirm: () => void;
  onPickFile: () => void;
}

export function ImportActions({
  report,
  isChecking,
  isImporting,
  error,
  onConfirm,
  onPickFile,
}: ImportActionsProps): ReactNode {
  const navigation = useNavigation();
  if (isChecking) return <Button label="Checking" isLoading />;

  switch (getImportOutcome(report)) {
    case "ambiguous":
      return <Button label="Answer to continue" disabled />;
    case "invalid":
    case "nothingNew":
      return (
        <Button label="Choose another file" icon="document-text-outline" onPress={onPickFile} />
      );
    case "overLimit":
      return (
        <>
          <Button
            label="See plans"
            onPress={() => navigation.navigate("Paywall", { reason: "collection" })}
          />
          <Button label="Choose another file" variant="neutral" onPress={onPickFile} />
        </>
      );
    case "ready":
      return (
        <>
          <InlineError error={error} detail="It's safe to try again: no stone is added twice." />
          <Button
            label={`Import ${formatCount(report.newCount, "stone")}`}
            icon="download-outline"
            isLoading={isImporting}
            onPress={onConfirm}
          />
        </>
      );
  }
}
