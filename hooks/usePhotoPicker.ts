import * as ImagePicker from "expo-image-picker";

import { useSettingsPrompt } from "./useSettingsPrompt";

import { showToast } from "@/stores/toast";
import { type LocalPhoto, preparePhoto } from "@/utils/photos";

interface PhotoPicker {
  takePhoto: () => Promise<LocalPhoto[]>;
  pickPhotos: (maxCount: number) => Promise<LocalPhoto[]>;
}

async function preparePickedPhotos(
  result: Promise<ImagePicker.ImagePickerResult>,
  maxCount: number,
): Promise<LocalPhoto[]> {
  const photos: LocalPhoto[] = [];
  try {
    // Android's older document picker ignores the selection limit.
    const assets = (await result).assets?.slice(0, maxCount) ?? [];
    // One at a time: a decoded camera photo takes up to 200 MB.
    for (const asset of assets) photos.push(await preparePhoto(asset.uri));
  } catch {
    showToast("We couldn't open that photo. Try another one.");
  }
  return photos;
}

/** The system camera and gallery. Both resolve to no photos when the user backs out. */
export function usePhotoPicker(): PhotoPicker {
  const showSettingsPrompt = useSettingsPrompt();

  async function takePhoto(): Promise<LocalPhoto[]> {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (granted) return preparePickedPhotos(ImagePicker.launchCameraAsync(), 1);

    showSettingsPrompt(
      "Camera access is off",
      "Turn it on in Settings, or choose from your gallery.",
    );
    return [];
  }

  function pickPhotos(maxCount: number): Promise<LocalPhoto[]> {
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return preparePickedPhotos(ImagePicker.launchImageLibraryAsync(options), maxCount);
  }

  return { takePhoto, pickPhotos };
}
