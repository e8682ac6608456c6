import type { ReactNode } from "react";

import { ActionSheet } from "./ActionSheet";
import { PreparingPhotosOverlay } from "./PreparingPhotosOverlay";
import type { SheetProps } from "./Sheet";

import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import type { LocalPhoto } from "@/utils/photos";

interface PhotoSourceSheetProps extends Omit<SheetProps, "title"> {
  maxCount: number;
  onPick: (photos: LocalPhoto[]) => void;
}

export function PhotoSourceSheet({
  maxCount,
  onPick,
  ...sheetProps
}: PhotoSourceSheetProps): ReactNode {
  const { takePhoto, pickPhotos, isPending, cancelPick } = usePhotoPicker(onPick);

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title="Add a photo"
        actions={[
          { icon: "camera-outline", label: "Take a photo", onPress: takePhoto },
          {
            icon: "images-outline",
            label: "Choose from gallery",
            onPress: () => pickPhotos(maxCount),
          },
        ]}
      />
      {isPending && <PreparingPhotosOverlay onCancel={cancelPick} />}
    </>
  );
}
