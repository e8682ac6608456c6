import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/utils/formatCount";

interface NoMatchesProps {
  /** How many crystals the search found before the filters were applied. */
  unfilteredCount: number;
  onClearFilters: () => void;
}

export function NoMatches({ unfilteredCount, onClearFilters }: NoMatchesProps): ReactNode {
  const navigation = useNavigation();

  if (unfilteredCount > 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="No crystals match"
        message={`Your filters are hiding ${formatCount(unfilteredCount, "crystal")}.`}
      >
        <Button label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="search"
      title="No crystal by that name"
      message="Shops often make up names. Try one word of it, or let a photo do the work."
    >
      <Button
        label="Identify by photo"
        icon="camera"
        onPress={() => navigation.navigate("Tabs", { screen: "Identify" })}
      />
    </EmptyState>
  );
}
