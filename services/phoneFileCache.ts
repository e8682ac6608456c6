import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileCache } from "./FileCache";

const DOWNLOAD_DIRECTORY = "Downloads";
/** Where Expo's modules leave the files that the user picks, photographs and resizes. */
const EXPO_DIRECTORIES = ["Camera", "DocumentPicker", "ImageManipulator", "ImagePicker"];

export const phoneFileCache: FileCache = {
  createFile(name, mimeType) {
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();

    return {
      write: (chunk) => handle.writeBytes(chunk),
      close: () => handle.close(),
      // The file stays afterwards: on Android, the chosen app may read it after the sheet closes.
      openShareSheet: () => shareAsync(file.uri, { mimeType }),
    };
  },

  deleteFiles() {
    for (const name of [DOWNLOAD_DIRECTORY, ...EXPO_DIRECTORIES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
