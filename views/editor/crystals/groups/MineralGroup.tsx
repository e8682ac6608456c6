import type { ReactNode } from "react";

import { ChipsField } from "../../fields/ChipsField";
import { LABELS, type CrystalFieldsProps } from "../crystalFormSchema";

import { RangeFields } from "./RangeFields";

import { CollapsibleFieldGroup } from "@/components/form/CollapsibleFieldGroup";
import { TextField } from "@/components/form/TextField";
import {
  CRYSTAL_SYSTEM_LABELS,
  LUSTRE_LABELS,
  MAGNETISM_LABELS,
  STREAK_LABELS,
  TRANSPARENCY_LABELS,
} from "@/constants/crystalLabels";

export function MineralGroup({ control }: CrystalFieldsProps): ReactNode {
  return (
    <CollapsibleFieldGroup
      control={control}
      names={[
        "composition",
        "hardnessMin",
        "hardnessMax",
        "specificGravityMin",
        "specificGravityMax",
        "lustres",
        "transparencies",
        "streak",
        "crystalSystem",
        "magnetism",
      ]}
      icon="flask-outline"
      title="Mineral facts"
      description="Hardness, composition and lustre"
    >
      <TextField
        control={control}
        name="composition"
        label={LABELS.composition}
        autoCorrect={false}
      />
      <RangeFields control={control} quantity="hardness" hint="On the Mohs scale, from 1 to 10." />
      <RangeFields
        control={control}
        quantity="specificGravity"
        hint="Specific gravity. Quartz is 2.65."
      />
      <ChipsField
        control={control}
        name="lustres"
        label={LABELS.lustres}
        optionLabels={LUSTRE_LABELS}
      />
      <ChipsField
        control={control}
        name="transparencies"
        label={LABELS.transparencies}
        optionLabels={TRANSPARENCY_LABELS}
      />
      <ChipsField
        control={control}
        name="streak"
        label={LABELS.streak}
        optionLabels={STREAK_LABELS}
      />
      <ChipsField
        control={control}
        name="crystalSystem"
        label={LABELS.crystalSystem}
        optionLabels={CRYSTAL_SYSTEM_LABELS}
      />
      <ChipsField
        control={control}
        name="magnetism"
        label={LABELS.magnetism}
        optionLabels={MAGNETISM_LABELS}
      />
    </CollapsibleFieldGroup>
  );
}
