import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { saveResponse } from "@/api/download";
import { useServices } from "@/services/Services";

const BYTES_PER_MEGABYTE = 1_000_000;

interface Download {
  fileName: string;
  mimeType: string;
  sendRequest: (options: {
    parseAs: "stream";
    signal: AbortSignal;
  }) => Promise<{ response: Response }>;
}

interface SharedDownload {
  startDownload: (download: Download) => void;
  cancelDownload: () => void;
  isPending: boolean;
  megabyteCount: number;
  error: Error | null;
}

/** Downloads a file, then opens the share sheet. Leaving the screen cancels the download. */
export function useSharedDownload(): SharedDownload {
  const { fileCache } = useServices();
  const abortControllerRef = useRef<AbortController>(null);
  const [megabyteCount, setMegabyteCount] = useState(0);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async ({ fileName, mimeType, sendRequest }: Download) => {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setMegabyteCount(0);

      const { response } = await sendRequest({ parseAs: "stream", signal });
      const file = fileCache.createFile(fileName, mimeType);
      await saveResponse(response, file, (byteCount) =>
        setMegabyteCount(Math.floor(byteCount / BYTES_PER_MEGABYTE)),
      );
      if (!signal.aborted) await file.openShareSheet();
    },
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancelDownload(): void {
    abortControllerRef.current?.abort();
    reset();
  }

  return { startDownload: mutate, cancelDownload, isPending, megabyteCount, error };
}
