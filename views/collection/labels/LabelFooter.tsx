import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { createLabelSheet, type PaperSize } from "@/api/generated";
import { zPaperSize } from "@/api/generated/zod.gen";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import type { SelectOption } from "@/components/OptionList";
import { ScreenFooter } from "@/components/ScreenFooter";
import { SelectPill } from "@/components/SelectPill";
import { useSharedDownload } from "@/hooks/useSharedDownload";
import { useStoredValue, writeStoredValue } from "@/utils/deviceStorage";
import { formatCount } from "@/utils/formatCount";

const PAPER_SIZE_STORAGE_KEY = "labelPaperSize";
const PAPER_OPTIONS: SelectOption<PaperSize>[] = [
  { value: "a4", label: "A4", description: "21 labels a page, on card or Avery L7160" },
  { value: "letter", label: "Letter", description: "30 labels a page, on card or Avery 5160" },
];

export function LabelFooter({ itemIds }: { itemIds: string[] }): ReactNode {
  const download = useSharedDownload();
  const paperSize = useStoredValue(PAPER_SIZE_STORAGE_KEY, zPaperSize) ?? "a4";

  function shareLabels(): void {
    download.startDownload({
      fileName: "druzy-labels.pdf",
      mimeType: "application/pdf",
      sendRequest: (options) => createLabelSheet({ ...options, body: { itemIds, paperSize } }),
    });
  }

  return (
    <ScreenFooter>
      <InlineError error={download.error} />
      <XStack gap={8}>
        <SelectPill
          label="Paper"
          options={PAPER_OPTIONS}
          value={paperSize}
          onChange={(size) => writeStoredValue(PAPER_SIZE_STORAGE_KEY, size)}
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
    </ScreenFooter>
  );
}
