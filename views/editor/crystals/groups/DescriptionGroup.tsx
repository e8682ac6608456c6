import type { ReactNode } from "react";

import { ChipsField } from "../../fields/ChipsField";
import { SwitchField } from "../../fields/SwitchField";
import { TextListField } from "../../fields/TextListField";
import { type CrystalFieldsProps, LABELS } from "../crystalFormSchema";

import { zCrystalRequest } from "@/api/generated/zod.gen";
import { CollapsibleFieldGroup } from "@/components/form/CollapsibleFieldGroup";
import { TextField } from "@/components/form/TextField";
import { COLOUR_LABELS } from "@/constants/crystalLabels";

export function DescriptionGroup({
  control,
  isNew,
}: CrystalFieldsProps & { isNew: boolean }): ReactNode {
  return (
    <CollapsibleFieldGroup
      control={control}
      names={["name", "aliases", "summary", "description", "colours", "varietyOf", "isManMade"]}
      icon="text-outline"
      title="Name and description"
      description="Other names, summary and colours"
      isInitiallyExpanded={isNew}
    >
      <TextField
        control={control}
        name="name"
        label={LABELS.name}
        hint={isNew ? undefined : "A rename keeps the old name searchable."}
        autoCorrect={false}
      />
      <TextListField
        control={control}
        name="aliases"
        label={LABELS.aliases}
        addLabel="Add a name"
      />
      <TextField
        control={control}
        name="summary"
        label={LABELS.summary}
        placeholder="A few words for lists"
        characterLimit={zCrystalRequest.shape.summary.maxLength}
      />
      <TextField control={control} name="description" label={LABELS.description} multiline />
      <ChipsField
        control={control}
        name="colours"
        label={LABELS.colours}
        hint="Choose the commonest first."
        optionLabels={COLOUR_LABELS}
      />
      <TextField
        control={control}
        name="varietyOf"
        label={LABELS.varietyOf}
        placeholder="Its mineral, if it's a variety"
      />
      <SwitchField
        control={control}
        name="isManMade"
        label={LABELS.isManMade}
        hint="Glass, or grown in a lab."
      />
    </CollapsibleFieldGroup>
  );
}
