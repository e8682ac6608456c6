import { useMutation } from "@tanstack/react-query";
import type { DocumentPickerAsset } from "expo-document-picker";
import { type ReactNode, useState } from "react";

import { FileStep } from "./FileStep";
import { ImportSteps } from "./ImportSteps";
import { pickCsvFile } from "./pickCsvFile";

import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";

export function ImportScreen(): ReactNode {
  const [file, setFile] = useState<DocumentPickerAsset | null>(null);
  const picker = useMutation({
    mutationFn: pickCsvFile,
    onSuccess: (pickedFile) => setFile(pickedFile ?? file),
    onError: () => setFile(null),
  });

  return (
    <Screen>
      <StackHeader title="Import" />
      {file ? (
        <ImportSteps key={file.uri} file={file} onPickFile={() => picker.mutate()} />
      ) : (
        <FileStep
          error={picker.error}
          isLoading={picker.isPending}
          onPickFile={() => picker.mutate()}
        />
      )}
    </Screen>
  );
}
