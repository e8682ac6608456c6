import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { SelectOrTextField } from "./SelectOrTextField";
import { type ItemFormControl, MAX_PHOTO_COUNT } from "./itemFormSchema";

import { Text } from "@/components/Text";
import { PhotosField } from "@/components/form/PhotosField";
import { TextField } from "@/components/form/TextField";
import { useCategories } from "@/hooks/categories";
import { useCrystalOptions } from "@/hooks/useCrystalOptions";

const firstCategoryHint = (
  <Text secondary textAlign="center">
    Type a name to create your first category.
  </Text>
);

/** The fields that say which stone this is: photos, crystal, name and category. */
export function IdentityFields({ control }: { control: ItemFormControl }): ReactNode {
  const photos = useWatch({ control, name: "photos" });
  const crystalOptions = useCrystalOptions();
  const categories = useCategories().data ?? [];

  return (
    <>
      <PhotosField
        control={control}
        name="photos"
        label="Photos"
        hint={photos.length > 1 ? "Tap a photo to make it the cover." : undefined}
        maxCount={MAX_PHOTO_COUNT}
      />
      <SelectOrTextField
        {...crystalOptions}
        control={control}
        idName="crystalId"
        textName="customCrystalName"
        label="Crystal"
        placeholder="Choose or type one"
        createVerb="Use"
      />
      <TextField control={control} name="customName" label="Name" placeholder="What you call it" />
      <SelectOrTextField
        control={control}
        idName="categoryId"
        textName="newCategoryName"
        createId={randomUUID}
        label="Category"
        placeholder="Choose or create one"
        options={categories.map(({ id, name }) => ({ value: id, label: name }))}
        searchPlaceholder="Find or create a category"
        emptyContent={categories.length === 0 ? firstCategoryHint : undefined}
      />
    </>
  );
}
