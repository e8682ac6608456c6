import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileCache } from "./FileCache";

const DOWNLOAD_DIRECTORY = "Downloads";
/** Where expo-document-picker copies a chosen file. */
const PICKER_DIRECTORY = "DocumentPicker";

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
    for (const name of [DOWNLOAD_DIRECTORY, PICKER_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
