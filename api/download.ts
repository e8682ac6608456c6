import { ApiError, createClientError } from "./ApiError";

import type { CachedFile } from "@/services/FileCache";

/** Writes a response to `file` chunk by chunk. An export can be larger than a phone's memory. */
export async function saveResponse(
  response: Response,
  file: CachedFile,
  onProgress: (byteCount: number) => void,
): Promise<void> {
  const reader = response.body?.getReader();
  if (!reader) throw new Error(`response of url=${response.url} has no body`);

  let byteCount = 0;
  try {
    while (true) {
      const { done, value: chunk } = await reader.read().catch((error: unknown) => {
        throw createClientError("download_interrupted", error);
      });
      if (done) return;
      file.write(chunk);
      byteCount += chunk.length;
      onProgress(byteCount);
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
    await reader.cancel();
    throw createClientError("file_not_saved", error);
  } finally {
    file.close();
  }
}
