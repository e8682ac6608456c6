import type { CachedFile, FileCache } from "@/services/FileCache";

export class FakeFileCache implements FileCache {
  /** The files that reached the share sheet. */
  readonly sharedFiles: { name: string; mimeType: string; text: string }[] = [];
  readonly deleteFiles = jest.fn();

  createFile(name: string, mimeType: string): CachedFile {
    const chunks: Uint8Array[] = [];

    return {
      write: (chunk) => chunks.push(chunk),
      close: () => {},
      openShareSheet: async () => {
        this.sharedFiles.push({ name, mimeType, text: Buffer.concat(chunks).toString() });
      },
    };
  }
}
