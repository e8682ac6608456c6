import type { FileCache } from "@/services/FileCache";

/** Keeps a file in memory, and downloads it where a phone opens the share sheet. */
export const browserFileCache: FileCache = {
  createFile(name, mimeType) {
    const chunks: BlobPart[] = [];

    return {
      write: (chunk) => chunks.push(chunk),
      close: () => {},
      openShareSheet: async () => {
        const link = document.createElement("a");
        link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
        link.download = name;
        link.click();
      },
    };
  },
  deleteFiles: () => {},
};
