import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { CrystalFilter } from "./CrystalFilter";
import type { VendorFilters } from "./vendorFilters";

import { Chip } from "@/components/Chip";
import { HorizontalList } from "@/components/HorizontalList";
import { SearchField } from "@/components/SearchField";
import { PRACTICE_ICONS, PRACTICE_LABELS, PRACTICES } from "@/constants/vendorLabels";
import { toggleValue } from "@/utils/toggleValue";

interface VendorFilterBarProps {
  filters: VendorFilters;
  onChange: (filters: VendorFilters) => void;
}

export function VendorFilterBar({ filters, onChange }: VendorFilterBarProps): ReactNode {
  return (
    <YStack gap={2} paddingHorizontal="$screen" paddingBottom={2}>
      <XStack gap={6}>
        <View flex={1}>
          <SearchField
            value={filters.searchText}
            placeholder={filters.crystalId ? "Search" : "Search vendors"}
            onChangeText={(searchText) => onChange({ ...filters, searchText })}
          />
        </View>
        <CrystalFilter
          crystalId={filters.crystalId}
          onChange={(crystalId) => onChange({ ...filters, crystalId })}
        />
      </XStack>
      <HorizontalList>
        {PRACTICES.map((practice) => (
          <Chip
            key={practice}
            label={PRACTICE_LABELS[practice]}
            icon={PRACTICE_ICONS[practice]}
            isSelected={filters.practices.includes(practice)}
            onPress={() =>
              onChange({ ...filters, practices: toggleValue(filters.practices, practice) })
            }
          />
        ))}
      </HorizontalList>
    </YStack>
  );
}
