import type { ReactNode } from "react";
import { View, XStack } from "tamagui";

import { ChipsField } from "../../fields/ChipsField";
import { ArtworkPreview } from "../ArtworkPreview";
import { LABELS, type CrystalFieldsProps } from "../crystalFormSchema";

import { ArtworkColourField } from "./ArtworkColourField";

import { CollapsibleFieldGroup } from "@/components/form/CollapsibleFieldGroup";
import { ARTWORK_PATTERN_LABELS, ARTWORK_SHAPE_LABELS } from "@/constants/crystalLabels";

export function ArtworkGroup({ control }: CrystalFieldsProps): ReactNode {
  return (
    <CollapsibleFieldGroup
      control={control}
      names={["artwork"]}
      icon="color-palette-outline"
      title={LABELS.artwork}
      description="Shown wherever there's no photo"
    >
      <View height={150} borderRadius="$control" overflow="hidden">
        <ArtworkPreview control={control} />
      </View>
      <XStack gap={8}>
        <ArtworkColourField control={control} index={0} label="Main colour" />
        <ArtworkColourField control={control} index={1} label="Second colour" />
      </XStack>
      <ChipsField
        control={control}
        name="artwork.shape"
        label="Shape"
        optionLabels={ARTWORK_SHAPE_LABELS}
      />
      <ChipsField
        control={control}
        name="artwork.pattern"
        label="Pattern"
        optionLabels={ARTWORK_PATTERN_LABELS}
      />
    </CollapsibleFieldGroup>
  );
}
