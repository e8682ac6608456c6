import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";

import { AddButton } from "../../fields/AddButton";
import { RemovableRow } from "../../fields/RemovableRow";
import { RowListField } from "../../fields/RowListField";
import { TextListField } from "../../fields/TextListField";
import { UrlField } from "../../fields/UrlField";
import { LABELS, type CrystalFieldsProps } from "../crystalFormSchema";

import { CollapsibleFieldGroup } from "@/components/form/CollapsibleFieldGroup";
import { TextField } from "@/components/form/TextField";

export function SourcingGroup({ control }: CrystalFieldsProps): ReactNode {
  const { fields: sources, append, remove } = useFieldArray({ control, name: "ethicalSources" });

  return (
    <CollapsibleFieldGroup
      control={control}
      names={["origins", "ethicalNotes", "ethicalSources"]}
      icon="earth-outline"
      title="Ethical sourcing"
      description="Origins, concerns and their sources"
    >
      <TextListField
        control={control}
        name="origins"
        label={LABELS.origins}
        addLabel="Add an origin"
      />
      <TextField control={control} name="ethicalNotes" label={LABELS.ethicalNotes} multiline />
      <RowListField
        control={control}
        name="ethicalSources"
        label={LABELS.ethicalSources}
        hint="A concern needs at least one source."
      >
        {sources.map(({ id }, index) => (
          <RemovableRow
            key={id}
            icon="link-outline"
            title={`Source ${index + 1}`}
            onRemove={() => remove(index)}
          >
            <TextField control={control} name={`ethicalSources.${index}.title`} label="Title" />
            <UrlField control={control} name={`ethicalSources.${index}.url`} label="Link" />
          </RemovableRow>
        ))}
        <AddButton label="Add a source" onPress={() => append({ title: "", url: "" })} />
      </RowListField>
    </CollapsibleFieldGroup>
  );
}
