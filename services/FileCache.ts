export interface CachedFile {
  write: (chunk: Uint8Array<ArrayBuffer>) => void;
  close: () => void;
  openShareSheet: () => Promise<void>;
}

/** Holds files on their way to or from other apps. */
export interface FileCache {
  /** Replaces any file of that name. */
  createFile: (name: string, mimeType: string) => CachedFile;
  deleteFiles: () => void;
}
