import { type ReactNode, useState } from "react";
import { XStack } from "tamagui";

import { createLabelSheet, type PaperSize } from "@/api/generated";
import { zPaperSize } from "@/api/generated/zod.gen";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { ScopePill } from "@/components/ScopePill";
import { ScreenFooter } from "@/components/ScreenFooter";
import { SelectSheet } from "@/components/SelectSheet";
import { useSharedDownload } from "@/hooks/useSharedDownload";
import { readStoredValue, writeStoredValue } from "@/utils/deviceStorage";
import { formatCount } from "@/utils/formatCount";

const PAPER_SIZE_STORAGE_KEY = "labelPaperSize";
const PAPERS: Record<PaperSize, { label: string; description: string }> = {
  a4: { label: "A4", description: "21 labels a page, on card or Avery L7160" },
  letter: { label: "Letter", description: "30 labels a page, on card or Avery 5160" },
};

export function LabelFooter({ itemIds }: { itemIds: string[] }): ReactNode {
  const download = useSharedDownload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [paperSize, setPaperSize] = useState(
    () => readStoredValue(PAPER_SIZE_STORAGE_KEY, zPaperSize) ?? "a4",
  );

  function selectPaperSize(size: PaperSize): void {
    setPaperSize(size);
    writeStoredValue(PAPER_SIZE_STORAGE_KEY, size);
  }

  function shareLabels(): void {
    download.start({
      fileName: "druzy-labels.pdf",
      mimeType: "application/pdf",
      sendRequest: (options) => createLabelSheet({ ...options, body: { itemIds, paperSize } }),
    });
  }

  return (
    <ScreenFooter>
      <InlineError error={download.error} />
      <XStack gap={8}>
        <ScopePill
          label="Paper"
          value={PAPERS[paperSize].label}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          flex={1}
          label={
            itemIds.length > 0 ? `Make ${formatCount(itemIds.length, "label")}` : "Choose stones"
          }
          icon="print-outline"
          isLoading={download.isPending}
          disabled={itemIds.length === 0}
          onPress={shareLabels}
        />
      </XStack>
      <SelectSheet
        title="Paper"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={zPaperSize.options.map((value) => ({ value, ...PAPERS[value] }))}
        selectedValues={[paperSize]}
        onSelect={selectPaperSize}
      />
    </ScreenFooter>
  );
}
