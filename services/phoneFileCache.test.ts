import { Directory, Paths } from "expo-file-system";

import { phoneFileCache } from "./phoneFileCache";

jest.mock("expo-sharing", () => ({}));

it.each(["Camera", "DocumentPicker", "Downloads", "ImageManipulator", "ImagePicker"])(
  "deletes the cache directory %s",
  (name) => {
    const directory = new Directory(Paths.cache, name);
    directory.create();
    expect(directory.exists).toBe(true);

    phoneFileCache.deleteFiles();

    expect(directory.exists).toBe(false);
  },
);
