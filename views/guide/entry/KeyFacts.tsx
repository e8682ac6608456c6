import type { ReactNode } from "react";
import { View, XStack } from "tamagui";

import type { Crystal } from "@/api/generated";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { COLOUR_SWATCHES } from "@/constants/colourSwatches";
import { CHAKRA_LABELS, COLOUR_LABELS } from "@/constants/crystalLabels";
import { formatHardness } from "@/utils/crystalFacts";

/** Hardness, with the commonest colour and the main chakra. Later sections list the others. */
export function KeyFacts({ crystal }: { crystal: Crystal }): ReactNode {
  const [colour] = crystal.colours;
  const [chakra] = crystal.chakraTags;

  return (
    <XStack flexWrap="wrap" gap="$grid">
      <FactTile label="Hardness" value={formatHardness(crystal)} />
      {colour && (
        <FactTile
          label="Colour"
          value={COLOUR_LABELS[colour]}
          swatch={COLOUR_SWATCHES[colour][0]}
        />
      )}
      {chakra && <FactTile label="Chakra" value={CHAKRA_LABELS[chakra]} />}
    </XStack>
  );
}

interface FactTileProps {
  label: string;
  value: string;
  /** The `#RRGGBB` colour of a dot before the value. */
  swatch?: string;
}

function FactTile({ label, value, swatch }: FactTileProps): ReactNode {
  return (
    <Card accessible flexGrow={1} gap={0} paddingHorizontal={12} paddingVertical={10}>
      <Text variant="small" secondary>
        {label}
      </Text>
      <XStack alignItems="center" gap={5}>
        {swatch ? (
          <View
            width={13}
            height={13}
            borderRadius="$pill"
            borderWidth={1}
            borderColor="$border"
            style={{ backgroundColor: swatch }}
          />
        ) : null}
        <Text bold>{value}</Text>
      </XStack>
    </Card>
  );
}
