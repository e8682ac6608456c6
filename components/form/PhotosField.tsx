import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "tamagui";

import { Badge } from "../Badge";
import { HorizontalList } from "../HorizontalList";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { PhotoImage } from "../PhotoImage";
import { PhotoSourceSheet } from "../PhotoSourceSheet";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

import { type ControlledFieldProps, Field } from "./Field";

import type { AnyPhoto } from "@/utils/photos";

const PREVIEW_SIZE = 116;

interface PhotosFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  AnyPhoto[]
> {
  maxCount: number;
}

/** Removable photo previews. The first photo is the cover, and tapping another moves it there. */
export function PhotosField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  maxCount,
}: PhotosFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const photos: AnyPhoto[] = value;

  function excludePhoto(photo: AnyPhoto): AnyPhoto[] {
    return photos.filter(({ id }) => id !== photo.id);
  }

  return (
    <Field
      ref={ref}
      label={label}
      hint={hint}
      counter={maxCount > 1 ? `${photos.length}/${maxCount}` : undefined}
      errorMessage={fieldState.error?.message}
    >
      <HorizontalList>
        {photos.length < maxCount && (
          <Touchable
            onPress={() => setIsSheetOpen(true)}
            width={PREVIEW_SIZE}
            minHeight={PREVIEW_SIZE}
            alignItems="center"
            justifyContent="center"
            gap={4}
            borderRadius="$photo"
            backgroundColor="$secondary"
          >
            <Icon name="camera-outline" size={26} />
            <Text variant="small" textAlign="center">
              Add a photo
            </Text>
          </Touchable>
        )}
        {photos.map((photo, index) => (
          <View key={photo.id} width={PREVIEW_SIZE} height={PREVIEW_SIZE}>
            <Touchable
              aria-label={`Use photo ${index + 1} as the cover`}
              onPress={() => onChange([photo, ...excludePhoto(photo)])}
              flex={1}
              borderRadius="$photo"
              overflow="hidden"
            >
              <PhotoImage photo={photo} />
            </Touchable>
            {index === 0 && photos.length > 1 && (
              <View position="absolute" left={4} bottom={4}>
                <Badge label="Cover" fill="$scrim" colour="$mediaText" />
              </View>
            )}
            <IconButton
              icon="close"
              label={`Remove photo ${index + 1}`}
              variant="overlay"
              circleSize={28}
              onPress={() => onChange(excludePhoto(photo))}
              position="absolute"
              right={0}
            />
          </View>
        ))}
      </HorizontalList>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        maxCount={maxCount - photos.length}
        onPick={(newPhotos) => onChange([...photos, ...newPhotos])}
      />
    </Field>
  );
}
