import type { ReactNode } from "react";

import { IntroCard } from "../IntroCard";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FeatureRow } from "@/components/FeatureRow";
import { InlineError } from "@/components/InlineError";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";

interface FileStepProps {
  error: Error | null;
  isLoading: boolean;
  onPickFile: () => void;
}

export function FileStep({ error, isLoading, onPickFile }: FileStepProps): ReactNode {
  const footer = (
    <>
      <InlineError error={error} />
      <Button
        label={isLoading ? "Reading your file" : "Choose a CSV file"}
        icon="document-text-outline"
        isLoading={isLoading}
        onPress={onPickFile}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      {!error && <OfflineBanner detail="Connect to import." />}
      <IntroCard
        specimen="fluorite"
        title="Bring your spreadsheet"
        message="Your whole catalogue, with no retyping."
      />
      <Section title="How it works">
        <Card gap={14}>
          <FeatureRow
            icon="grid-outline"
            fill="$selectedBackground"
            label="Save your sheet as CSV"
            description="Headings on top, then one stone a row. In Excel, choose “CSV UTF-8”."
          />
          <FeatureRow
            icon="swap-horizontal"
            fill="$secondary"
            label="Match the columns"
            description="We match the ones we know. You can change any of them."
          />
          <FeatureRow
            icon="checkmark-done"
            fill="$confidenceBackground"
            label="Check, then confirm"
            description="Nothing is added until you say so, and rows you've imported before are skipped."
          />
        </Card>
      </Section>
      <Notice message="Up to 10,000 rows and 5 MB. To bring back a Druzy export, unzip it and choose collection.csv." />
    </ScreenBody>
  );
}
