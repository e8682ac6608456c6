import type { ReactNode } from "react";

import { FactList } from "./FactList";

import type { Crystal } from "@/api/generated";
import { Section } from "@/components/Section";
import {
  COLOUR_LABELS,
  CRYSTAL_SYSTEM_LABELS,
  LUSTRE_LABELS,
  MAGNETISM_LABELS,
  STREAK_LABELS,
  TRANSPARENCY_LABELS,
} from "@/constants/crystalLabels";
import { formatLabels, formatRange } from "@/utils/crystalFacts";

export function MineralFactsSection({ crystal }: { crystal: Crystal }): ReactNode {
  const specificGravity = formatRange(crystal.specificGravityMin, crystal.specificGravityMax);

  return (
    <Section title="Mineral facts">
      <FactList
        facts={[
          { label: "Composition", value: crystal.composition },
          { label: "Variety of", value: crystal.varietyOf },
          { label: "Colours", value: formatLabels(crystal.colours, COLOUR_LABELS) },
          { label: "Lustre", value: formatLabels(crystal.lustres, LUSTRE_LABELS) },
          {
            label: "Transparency",
            value: formatLabels(crystal.transparencies, TRANSPARENCY_LABELS),
          },
          { label: "Streak", value: STREAK_LABELS[crystal.streak] },
          { label: "Specific gravity", value: specificGravity },
          { label: "Crystal system", value: CRYSTAL_SYSTEM_LABELS[crystal.crystalSystem] },
          { label: "Magnetism", value: MAGNETISM_LABELS[crystal.magnetism] },
          { label: "Photo identification", value: crystal.identifiable ? "Available" : "Not yet" },
        ]}
      />
    </Section>
  );
}
