import { usePreventRemove } from "@react-navigation/native";
import type { DocumentPickerAsset } from "expo-document-picker";
import { type ReactNode, useState } from "react";

import { ColumnsStep } from "./ColumnsStep";
import { FileStep } from "./FileStep";
import { ImportActions } from "./ImportActions";
import { ImportResult } from "./ImportResult";
import { PreviewStep } from "./PreviewStep";

import { QueryView } from "@/components/QueryView";
import { type ImportOptions, useImportItems, useImportPreview } from "@/hooks/itemImport";
import { playSuccessHaptic } from "@/services/playSuccessHaptic";

interface ImportStepsProps {
  file: DocumentPickerAsset;
  onPickFile: () => void;
}

/** Takes one chosen file from column matching, through the preview, to the result. */
export function ImportSteps({ file, onPickFile }: ImportStepsProps): ReactNode {
  const [step, setStep] = useState<"columns" | "preview">("columns");
  const [options, setOptions] = useState<ImportOptions>({});
  // The columns come from the first report, which stays cached when a later check fails.
  const firstPreview = useImportPreview(file.uri, {});
  const preview = useImportPreview(file.uri, options);
  const importMutation = useImportItems(file.uri);

  // Back returns to the columns, so that the matching is not lost.
  usePreventRemove(step === "preview" && !importMutation.isSuccess, () => {
    if (!importMutation.isPending) setStep("columns");
  });

  function confirmImport(): void {
    importMutation.mutate(options, { onSuccess: playSuccessHaptic });
  }

  if (importMutation.data) return <ImportResult report={importMutation.data} />;

  if (step === "columns") {
    return firstPreview.data ? (
      <ColumnsStep
        fileName={file.name}
        columns={firstPreview.data.columns}
        chosenFields={options.columnFields}
        onContinue={(columnFields) => {
          setOptions({ ...options, columnFields });
          setStep("preview");
        }}
        onPickFile={onPickFile}
      />
    ) : (
      <FileStep
        error={firstPreview.error}
        isLoading={firstPreview.isFetching}
        onPickFile={onPickFile}
      />
    );
  }

  return (
    <QueryView query={preview}>
      {(report) => (
        <PreviewStep
          report={report}
          options={options}
          isChecking={preview.isFetching}
          onChangeOptions={setOptions}
          footer={
            <ImportActions
              report={report}
              isChecking={preview.isFetching}
              isImporting={importMutation.isPending}
              error={importMutation.error}
              onConfirm={confirmImport}
              onPickFile={onPickFile}
            />
          }
        />
      )}
    </QueryView>
  );
}
