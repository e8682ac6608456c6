import type { ReactNode } from "react";

import { RowGroup } from "../RowGroup";
import { Section } from "../Section";

import { CrystalRow } from "./CrystalRow";

import type { Crystal } from "@/api/generated";

export function GuideLinkSection({ crystal }: { crystal: Crystal }): ReactNode {
  return (
    <Section title="In the guide">
      <RowGroup>
        <CrystalRow crystal={crystal} />
      </RowGroup>
    </Section>
  );
}
