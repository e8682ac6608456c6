import { type ReactNode, useEffect } from "react";

import { CatalogueFields } from "./CatalogueFields";
import { IdentityFields } from "./IdentityFields";
import { StorageLocationField } from "./StorageLocationField";
import { getCharacterLimit, type ItemFormOutput, type ItemFormValues } from "./itemFormSchema";

import { DateField } from "@/components/form/DateField";
import { TextField } from "@/components/form/TextField";
import type { ApiForm } from "@/hooks/useApiForm";

export function ItemFields({ form }: { form: ApiForm<ItemFormValues, ItemFormOutput> }): ReactNode {
  const { control, setValue, subscribe, trigger, getFieldState } = form;

  // A change revalidates only its own field, but a photo or a crystal also resolves the name's error.
  useEffect(
    () =>
      subscribe({
        name: ["photos", "crystalId", "customCrystalName"],
        formState: { values: true },
        callback: () => getFieldState("customName").invalid && void trigger("customName"),
      }),
    [subscribe, trigger, getFieldState],
  );

  return (
    <>
      <IdentityFields control={control} />
      <TextField
        control={control}
        name="intention"
        label="Intention"
        placeholder="What you keep it for"
        characterLimit={getCharacterLimit("intention")}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Its story, or anything to remember"
        characterLimit={getCharacterLimit("notes")}
        multiline
      />
      <StorageLocationField
        control={control}
        onSuggestionPress={(location) =>
          setValue("storageLocation", location, { shouldDirty: true, shouldValidate: true })
        }
      />
      <DateField control={control} name="acquiredOn" label="Acquired on" maximumDate={new Date()} />
      <TextField
        control={control}
        name="source"
        label="Source"
        placeholder="A shop, a show or a friend"
      />
      <CatalogueFields control={control} />
    </>
  );
}
