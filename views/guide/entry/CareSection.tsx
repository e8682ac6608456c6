import type { ReactNode } from "react";

import type { Crystal } from "@/api/generated";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { CareBadges } from "@/components/crystals/CareBadges";
import { describeUnknownHazard, getCareNotes } from "@/utils/careNotes";

export function CareSection({ crystal }: { crystal: Crystal }): ReactNode {
  return (
    <Section title="Care and safety">
      <CareBadges notes={getCareNotes(crystal)} />
      {crystal.toxicityNote !== "" && (
        <Notice icon="warning-outline" fill="$dangerBackground" message={crystal.toxicityNote} />
      )}
      {crystal.toxicityRating === "unknown" && (
        <Notice
          icon="help-circle-outline"
          fill="$warningBackground"
          message={describeUnknownHazard(crystal.name)}
        />
      )}
      <Card>
        <Text>{crystal.careTips}</Text>
      </Card>
    </Section>
  );
}
