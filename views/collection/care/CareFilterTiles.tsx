import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { type CareEntry, type CareFilter, filterCareEntries } from "./careGroups";

import type { IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { SelectableCard } from "@/components/SelectableCard";
import { Text } from "@/components/Text";
import type { ThemeColour } from "@/tamagui.config";
import { formatCount } from "@/utils/formatCount";

const TILES: { filter: CareFilter; label: string; icon: IconName; fill: ThemeColour }[] = [
  { filter: "water", label: "Keep dry", icon: "water", fill: "$secondary" },
  { filter: "sunlight", label: "Shade", icon: "sunny", fill: "$warningBackground" },
  { filter: "toxicity", label: "Hazards", icon: "warning", fill: "$dangerBackground" },
  { filter: "unknown", label: "Unknown", icon: "help", fill: "$inputBackground" },
];

interface CareFilterTilesProps {
  entries: CareEntry[];
  selectedFilter: CareFilter | null;
  onChange: (filter: CareFilter | null) => void;
}

export function CareFilterTiles({
  entries,
  selectedFilter,
  onChange,
}: CareFilterTilesProps): ReactNode {
  return (
    <XStack gap="$grid">
      {TILES.map(({ filter, label, icon, fill }) => {
        const count = filterCareEntries(entries, filter).length;
        const isSelected = filter === selectedFilter;

        return (
          <SelectableCard
            key={filter}
            role="checkbox"
            aria-label={`${label}: ${formatCount(count, "stone")}`}
            isSelected={isSelected}
            disabled={count === 0}
            onPress={() => onChange(isSelected ? null : filter)}
            flex={1}
            flexDirection="column"
            gap={0}
            paddingHorizontal={0}
            paddingVertical={10}
          >
            <IconCircle icon={icon} size={34} fill={fill} />
            <Text variant="cardTitle" marginTop={6}>
              {count}
            </Text>
            <Text variant="small" secondary numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </SelectableCard>
        );
      })}
    </XStack>
  );
}
