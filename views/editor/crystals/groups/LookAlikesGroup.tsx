import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";

import { AddButton } from "../../fields/AddButton";
import { RemovableRow } from "../../fields/RemovableRow";
import { RowListField } from "../../fields/RowListField";
import { TextListField } from "../../fields/TextListField";
import { LABELS, type CrystalFieldsProps } from "../crystalFormSchema";

import { CollapsibleFieldGroup } from "@/components/form/CollapsibleFieldGroup";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { useCrystalOptions } from "@/hooks/useCrystalOptions";

export function LookAlikesGroup({ control }: CrystalFieldsProps): ReactNode {
  const { fields: rows, append, remove } = useFieldArray({ control, name: "similarCrystals" });
  const crystalOptions = useCrystalOptions();

  return (
    <CollapsibleFieldGroup
      control={control}
      names={["similarCrystals", "treatments", "imitations"]}
      icon="copy-outline"
      title="Look-alikes and fakes"
      description="Similar stones and imitations"
    >
      <RowListField control={control} name="similarCrystals" label={LABELS.similarCrystals}>
        {rows.map(({ id }, index) => (
          <RemovableRow
            key={id}
            icon="diamond-outline"
            title={`Look-alike ${index + 1}`}
            onRemove={() => remove(index)}
          >
            <SelectField
              {...crystalOptions}
              control={control}
              name={`similarCrystals.${index}.crystalId`}
              label="Crystal"
            />
            <TextField
              control={control}
              name={`similarCrystals.${index}.distinction`}
              label="How to tell them apart"
              multiline
            />
          </RemovableRow>
        ))}
        <AddButton
          label="Add a look-alike"
          onPress={() => append({ crystalId: "", distinction: "" })}
        />
      </RowListField>
      <TextListField
        control={control}
        name="treatments"
        label={LABELS.treatments}
        addLabel="Add a treatment"
        multiline
      />
      <TextListField
        control={control}
        name="imitations"
        label={LABELS.imitations}
        addLabel="Add an imitation"
        multiline
      />
    </CollapsibleFieldGroup>
  );
}
