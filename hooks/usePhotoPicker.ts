import { useMutation } from "@tanstack/react-query";
import * as ImagePicker from "expo-image-picker";

import { useSettingsPrompt } from "./useSettingsPrompt";

import { showToast } from "@/stores/toast";
import { type LocalPhoto, preparePhoto } from "@/utils/photos";

interface PhotoPicker {
  takePhoto: () => Promise<void>;
  pickPhotos: (maxCount: number) => void;
  /** True from the picker's launch until its photos are resized. Show PreparingPhotosOverlay. */
  isPending: boolean;
  cancelPick: () => void;
}

interface PickRequest {
  launchPicker: () => Promise<ImagePicker.ImagePickerResult>;
  maxCount: number;
}

async function preparePickedPhotos({ launchPicker, maxCount }: PickRequest): Promise<LocalPhoto[]> {
  const photos: LocalPhoto[] = [];
  try {
    // Android's older document picker ignores the selection limit.
    const assets = (await launchPicker()).assets?.slice(0, maxCount) ?? [];
    // One at a time: a decoded camera photo takes up to 200 MB.
    for (const asset of assets) photos.push(await preparePhoto(asset.uri));
  } catch {
    showToast("We couldn't open that photo. Try another one.");
  }
  return photos;
}

/** The system camera and gallery. `onPick` is called only with one photo or more. */
export function usePhotoPicker(onPick: (photos: LocalPhoto[]) => void): PhotoPicker {
  const showSettingsPrompt = useSettingsPrompt();
  const { mutate, reset, isPending } = useMutation({ mutationFn: preparePickedPhotos });

  function startPick(request: PickRequest): void {
    // React Query drops a callback that is passed to `mutate` after `reset` or an unmount.
    mutate(request, {
      onSuccess: (photos) => {
        if (photos.length > 0) onPick(photos);
      },
    });
  }

  async function takePhoto(): Promise<void> {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (granted) return startPick({ launchPicker: ImagePicker.launchCameraAsync, maxCount: 1 });

    showSettingsPrompt(
      "Camera access is off",
      "Turn it on in Settings, or choose from your gallery.",
    );
  }

  function pickPhotos(maxCount: number): void {
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    startPick({ launchPicker: () => ImagePicker.launchImageLibraryAsync(options), maxCount });
  }

  return { takePhoto, pickPhotos, isPending, cancelPick: reset };
}
