import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { View, XStack } from "tamagui";

import { CollectionPhotoSheet } from "./CollectionPhotoSheet";
import { PhotoSourceButton } from "./PhotoSourceButton";
import type { PostFormValues } from "./postFormSchema";

import type { CollectionItem } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { PhotoImage } from "@/components/PhotoImage";
import { PreparingPhotosOverlay } from "@/components/PreparingPhotosOverlay";
import { type ControlledFieldProps, Field } from "@/components/form/Field";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import type { AnyPhoto } from "@/utils/photos";

interface PostPhotoFieldProps extends ControlledFieldProps<PostFormValues, AnyPhoto | null> {
  /** Called when the photo comes from the collection. */
  onPickItem: (item: CollectionItem) => void;
}

/** The three sources of a photo, and then a removable preview of the chosen one. */
export function PostPhotoField({
  control,
  name,
  label,
  onPickItem,
}: PostPhotoFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const { takePhoto, pickPhotos, isPending, cancelPick } = usePhotoPicker(([photo]) =>
    onChange(photo),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Field ref={ref} label={label} errorMessage={fieldState.error?.message}>
      {value ? (
        <View
          aspectRatio={6 / 5}
          borderRadius="$card"
          backgroundColor="$inputBackground"
          overflow="hidden"
        >
          <PhotoImage photo={value} size="full" contentFit="contain" label="The photo to share" />
          <IconButton
            icon="close"
            label="Remove photo"
            variant="overlay"
            circleSize={32}
            onPress={() => onChange(null)}
            position="absolute"
            top={4}
            right={4}
          />
        </View>
      ) : (
        <XStack gap="$grid">
          <PhotoSourceButton
            icon="file-tray-full-outline"
            label="Collection"
            onPress={() => setIsSheetOpen(true)}
          />
          <PhotoSourceButton icon="camera-outline" label="Camera" onPress={takePhoto} />
          <PhotoSourceButton icon="images-outline" label="Gallery" onPress={() => pickPhotos(1)} />
        </XStack>
      )}
      <CollectionPhotoSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={({ photo, item }) => {
          onChange(photo);
          onPickItem(item);
        }}
      />
      {isPending && <PreparingPhotosOverlay onCancel={cancelPick} />}
    </Field>
  );
}
