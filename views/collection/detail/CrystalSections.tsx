import type { ReactNode } from "react";

import type { Crystal } from "@/api/generated";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { GuideLinkSection } from "@/components/crystals/GuideLinkSection";

/** What the guide says about caring for an item's crystal, and the link to its entry. */
export function CrystalSections({ crystal }: { crystal: Crystal }): ReactNode {
  return (
    <>
      <Section title="Care">
        <Card gap={12}>
          <Text>{crystal.careTips}</Text>
          {crystal.toxicityRating !== "safe" && crystal.toxicityNote !== "" && (
            <Notice icon="warning" fill="$dangerBackground" message={crystal.toxicityNote} />
          )}
        </Card>
      </Section>
      <GuideLinkSection crystal={crystal} />
    </>
  );
}
