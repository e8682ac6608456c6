import { type ReactNode, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { View } from "tamagui";

import { AddButton } from "../../fields/AddButton";
import { RemovableRow } from "../../fields/RemovableRow";
import { RowListField } from "../../fields/RowListField";
import { UrlField } from "../../fields/UrlField";
import { LABELS, type CrystalFieldsProps } from "../crystalFormSchema";

import { Button } from "@/components/Button";
import { PhotoImage } from "@/components/PhotoImage";
import { PhotoSourceSheet } from "@/components/PhotoSourceSheet";
import { CollapsibleFieldGroup } from "@/components/form/CollapsibleFieldGroup";
import { TextField } from "@/components/form/TextField";
import { formatCount } from "@/utils/formatCount";
import type { LocalPhoto } from "@/utils/photos";

/** The server's maximum. */
const MAX_PHOTO_COUNT = 10;
const EMPTY_CREDIT = {
  author: "",
  licence: "",
  licenceUrl: "",
  sourceUrl: "",
  commonsFileName: "",
};

export function PhotosGroup({ control }: CrystalFieldsProps): ReactNode {
  const { fields: rows, append, move, remove } = useFieldArray({ control, name: "photos" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addPhotos(photos: LocalPhoto[]): void {
    append(
      photos.map((photo) => ({ ...EMPTY_CREDIT, photo })),
      { shouldFocus: false },
    );
  }

  return (
    <CollapsibleFieldGroup
      control={control}
      names={["photos"]}
      icon="images-outline"
      title="Photos"
      description={rows.length === 0 ? "None yet" : formatCount(rows.length, "photo")}
    >
      <RowListField
        control={control}
        name="photos"
        label={LABELS.photos}
        hint="Use only photos that you may publish. Collectors see the credit."
      >
        {rows.map(({ id, photo }, index) => (
          <RemovableRow
            key={id}
            icon="image-outline"
            title={index === 0 ? "Cover photo" : `Photo ${index + 1}`}
            onRemove={() => remove(index)}
          >
            <View aspectRatio={16 / 10} borderRadius="$photo" overflow="hidden">
              <PhotoImage photo={photo} size="full" />
            </View>
            {index > 0 && (
              <Button label="Use as the cover" variant="secondary" onPress={() => move(index, 0)} />
            )}
            <TextField
              control={control}
              name={`photos.${index}.author`}
              label="Photographer"
              autoCapitalize="words"
            />
            <TextField
              control={control}
              name={`photos.${index}.licence`}
              label="Licence"
              placeholder="Such as CC BY 4.0"
            />
            <UrlField
              control={control}
              name={`photos.${index}.licenceUrl`}
              label="Licence link (optional)"
            />
            <UrlField
              control={control}
              name={`photos.${index}.sourceUrl`}
              label="Source page (optional)"
            />
          </RemovableRow>
        ))}
        {rows.length < MAX_PHOTO_COUNT && (
          <AddButton label="Add a photo" onPress={() => setIsSheetOpen(true)} />
        )}
      </RowListField>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        maxCount={MAX_PHOTO_COUNT - rows.length}
        onPick={addPhotos}
      />
    </CollapsibleFieldGroup>
  );
}
