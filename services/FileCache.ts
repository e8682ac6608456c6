export interface CachedFile {
  write: (chunk: Uint8Array<ArrayBuffer>) => void;
  close: () => void;
  openShareSheet: () => Promise<void>;
}

/** Stores the temporary files that the app shares with other apps or receives from them. */
export interface FileCache {
  /** Replaces any file of that name. */
  createFile: (name: string, mimeType: string) => CachedFile;
  deleteFiles: () => void;
}
