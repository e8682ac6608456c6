import { type ReactNode, useState } from "react";
import { XStack } from "tamagui";

import { Chip } from "@/components/Chip";
import { SelectSheet } from "@/components/SelectSheet";
import type { PostFilter } from "@/hooks/posts";
import { useCrystalOptions } from "@/hooks/useCrystalOptions";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";

interface FeedFiltersProps {
  filter: PostFilter;
  crystalName: string | undefined;
  onChange: (filter: PostFilter) => void;
}

export function FeedFilters({ filter, crystalName, onChange }: FeedFiltersProps): ReactNode {
  const { crystalId, mine = false } = filter;
  const crystalOptions = useCrystalOptions();
  const requireSignIn = useRequireSignIn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <XStack flexWrap="wrap" columnGap={6} marginTop={-6}>
      <Chip label="All" isSelected={!mine && !crystalId} onPress={() => onChange({})} />
      <Chip
        label="My posts"
        isSelected={mine}
        onPress={() => requireSignIn(() => onChange({ mine: true }))}
      />
      <Chip
        label={crystalName ?? "Crystal"}
        icon="pricetag"
        trailingIcon="chevron-down"
        fill={crystalId ? "$selectedBackground" : "$accentSubtle"}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet
        {...crystalOptions}
        title="Filter by crystal"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectedValues={crystalId ? [crystalId] : []}
        onSelect={(selectedId) => onChange({ crystalId: selectedId })}
      />
    </XStack>
  );
}
