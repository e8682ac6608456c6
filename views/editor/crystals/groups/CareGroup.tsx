import type { ReactNode } from "react";

import { ChipsField } from "../../fields/ChipsField";
import { LABELS, type CrystalFieldsProps } from "../crystalFormSchema";

import { CollapsibleFieldGroup } from "@/components/form/CollapsibleFieldGroup";
import { TextField } from "@/components/form/TextField";
import {
  SUNLIGHT_RATING_LABELS,
  TOXICITY_RATING_LABELS,
  WATER_RATING_LABELS,
} from "@/constants/crystalLabels";

export function CareGroup({ control }: CrystalFieldsProps): ReactNode {
  return (
    <CollapsibleFieldGroup
      control={control}
      names={["careTips", "waterRating", "sunlightRating", "toxicityRating", "toxicityNote"]}
      icon="water-outline"
      title="Care and safety"
      description="Water, sunlight and hazards"
    >
      <TextField
        control={control}
        name="careTips"
        label={LABELS.careTips}
        hint="Also the tip after an identification."
        multiline
      />
      <ChipsField
        control={control}
        name="waterRating"
        label={LABELS.waterRating}
        optionLabels={WATER_RATING_LABELS}
      />
      <ChipsField
        control={control}
        name="sunlightRating"
        label={LABELS.sunlightRating}
        optionLabels={SUNLIGHT_RATING_LABELS}
      />
      <ChipsField
        control={control}
        name="toxicityRating"
        label={LABELS.toxicityRating}
        hint="If in doubt, leave it unknown. Collectors then see a warning."
        optionLabels={TOXICITY_RATING_LABELS}
      />
      <TextField
        control={control}
        name="toxicityNote"
        label={LABELS.toxicityNote}
        hint="Needed when the stone or its dust is harmful."
        multiline
      />
    </CollapsibleFieldGroup>
  );
}
