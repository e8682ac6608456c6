import type { ReactNode } from "react";

import { RowGroup } from "../RowGroup";
import { Section } from "../Section";

import { CrystalRow } from "./CrystalRow";

import type { Crystal } from "@/api/generated";
import { useCrystalsById } from "@/hooks/crystals";

/** A section of similar stones, each with a way to tell it apart. Renders nothing without any. */
export function LookAlikeList({ crystal }: { crystal: Crystal }): ReactNode {
  const crystalsById = useCrystalsById();
  const lookAlikes = crystal.similarCrystals.flatMap(({ crystalId, distinction }) => {
    const lookAlike = crystalsById.get(crystalId);
    return lookAlike ? [{ lookAlike, distinction }] : [];
  });
  if (lookAlikes.length === 0) return null;

  return (
    <Section title="Often mistaken for">
      <RowGroup>
        {lookAlikes.map(({ lookAlike, distinction }) => (
          <CrystalRow key={lookAlike.id} crystal={lookAlike} description={distinction} />
        ))}
      </RowGroup>
    </Section>
  );
}
