import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";

interface FactListProps {
  /** A fact with an empty value is left out. */
  facts: readonly { label: string; value: string }[];
  header?: ReactNode;
}

/** A card of labelled values with rules between them. */
export function FactList({ facts, header }: FactListProps): ReactNode {
  const knownFacts = facts.filter(({ value }) => value !== "");

  return (
    <RowGroup>
      {header}
      {knownFacts.map(({ label, value }, index) => (
        <XStack
          key={label}
          accessible
          flexWrap="wrap"
          justifyContent="space-between"
          columnGap={12}
          paddingVertical={10}
          borderTopWidth={header || index > 0 ? 1 : 0}
          borderColor="$border"
        >
          <Text secondary>{label}</Text>
          <Text flexGrow={1} flexShrink={1} textAlign="right">
            {value}
          </Text>
        </XStack>
      ))}
    </RowGroup>
  );
}
