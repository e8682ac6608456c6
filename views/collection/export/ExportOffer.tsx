import type { ReactNode } from "react";

import { IntroCard } from "../IntroCard";

import { type CollectionItem, exportItems } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FeatureRow } from "@/components/FeatureRow";
import { InlineError } from "@/components/InlineError";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";
import { useSharedDownload } from "@/hooks/useSharedDownload";
import { toCalendarDate } from "@/utils/dates";
import { formatCount } from "@/utils/formatCount";

export function ExportOffer({ items }: { items: CollectionItem[] }): ReactNode {
  const download = useSharedDownload();
  const photoCount = items.reduce((count, item) => count + item.photos.length, 0);
  const progressLabel =
    download.megabyteCount > 0 ? `${download.megabyteCount} MB so far` : "Packing your stones";

  function startExport(): void {
    download.startDownload({
      fileName: `druzy-collection-${toCalendarDate(new Date())}.zip`,
      mimeType: "application/zip",
      sendRequest: (options) => exportItems(options),
    });
  }

  const footer = (
    <>
      <InlineError error={download.error} />
      <Button
        label={download.isPending ? progressLabel : "Export and share"}
        icon="share-outline"
        isLoading={download.isPending}
        onPress={startExport}
      />
      {download.isPending && (
        <Button label="Cancel" variant="neutral" onPress={download.cancelDownload} />
      )}
    </>
  );

  return (
    <ScreenBody footer={footer}>
      {!download.error && <OfflineBanner detail="Connect to export." />}
      <IntroCard
        specimen="agate"
        title="Your records are yours"
        message="Take a full copy whenever you like, on any plan."
      />
      <Section title="In the ZIP file">
        <Card gap={14}>
          <FeatureRow
            icon="grid-outline"
            fill="$selectedBackground"
            label={`A spreadsheet of ${formatCount(items.length, "stone")}`}
            description="Every field, for Excel, Numbers or Google Sheets. Druzy can import it again."
          />
          {photoCount > 0 && (
            <FeatureRow
              icon="images-outline"
              fill="$confidenceBackground"
              label={formatCount(photoCount, "photo")}
              description="Named by catalogue number and stone."
            />
          )}
        </Card>
      </Section>
      <Notice
        icon="lock-closed-outline"
        message="The file includes your notes, prices and storage locations, so share it with care."
      />
    </ScreenBody>
  );
}
