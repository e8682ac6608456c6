import type { ReactNode } from "react";

import { FactList } from "./FactList";

import type { Crystal } from "@/api/generated";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { CHAKRA_LABELS, INTENTION_LABELS, ZODIAC_SIGN_LABELS } from "@/constants/crystalLabels";
import { formatLabels } from "@/utils/crystalFacts";

export function TraditionSection({ crystal }: { crystal: Crystal }): ReactNode {
  const zodiacSigns = crystal.zodiacSigns.map((sign) => ZODIAC_SIGN_LABELS[sign]).join(", ");

  return (
    <Section title="Traditional properties">
      <FactList
        header={<Text paddingVertical={10}>{crystal.properties}</Text>}
        facts={[
          { label: "Kept for", value: formatLabels(crystal.intentionTags, INTENTION_LABELS) },
          { label: "Chakras", value: formatLabels(crystal.chakraTags, CHAKRA_LABELS) },
          { label: "Zodiac signs", value: zodiacSigns },
        ]}
      />
      <Notice message="This is tradition and belief, not science or medical advice." />
    </Section>
  );
}
