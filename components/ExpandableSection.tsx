import { type ReactElement, type ReactNode, useState } from "react";

import { RowGroup } from "./RowGroup";
import { Section } from "./Section";

const COLLAPSED_ROW_COUNT = 4;

interface ExpandableSectionProps {
  title: string;
  children: ReactElement[];
}

/** A section that shows its first rows and offers the rest. Renders nothing without rows. */
export function ExpandableSection({ title, children: rows }: ExpandableSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  const link = {
    label: isExpanded ? "Show fewer" : `Show ${rows.length - COLLAPSED_ROW_COUNT} more`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section title={title} link={rows.length > COLLAPSED_ROW_COUNT ? link : undefined}>
      <RowGroup>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</RowGroup>
    </Section>
  );
}
