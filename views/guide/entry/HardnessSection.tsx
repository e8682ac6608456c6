import type { ReactNode } from "react";

import { FactList } from "./FactList";
import { MohsScale } from "./MohsScale";
import { describeScratchResult, EVERYDAY_MATERIALS } from "./scratchResults";

import type { Crystal } from "@/api/generated";
import { Section } from "@/components/Section";

export function HardnessSection({ crystal }: { crystal: Crystal }): ReactNode {
  const facts = EVERYDAY_MATERIALS.map(({ name, hardness }) => ({
    label: `${name} (${hardness})`,
    value: describeScratchResult(crystal, hardness),
  }));

  return (
    <Section title="Hardness">
      <FactList header={<MohsScale crystal={crystal} />} facts={facts} />
    </Section>
  );
}
