import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { CategoryFilter } from "./categoryFilters";

import { Chip } from "@/components/Chip";
import { HorizontalList } from "@/components/HorizontalList";
import { useIsOffline } from "@/hooks/useIsOffline";

interface CategoryChipsProps {
  filters: readonly CategoryFilter[];
  selectedKey: string;
  onSelect: (key: string) => void;
}

export function CategoryChips({ filters, selectedKey, onSelect }: CategoryChipsProps): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <HorizontalList>
      {filters.map(({ key, label }) => (
        <Chip
          key={key}
          label={label}
          isSelected={key === selectedKey}
          onPress={() => onSelect(key)}
        />
      ))}
      <Chip
        label="Edit categories"
        icon="pencil"
        disabled={isOffline}
        onPress={() => navigation.navigate("Categories")}
      />
    </HorizontalList>
  );
}
