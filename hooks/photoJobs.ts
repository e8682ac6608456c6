import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { accountQuery } from "./account";
import { cacheIdentification, fetchIdentification, POLL_INTERVAL_MS } from "./identifications";
import { useUploadPhoto } from "./photos";

import { createClientError } from "@/api/ApiError";
import { REQUEST_TIMEOUT_MS } from "@/api/client";
import {
  addIdentificationAngle,
  createIdentification,
  type Identification,
  type JobStatus,
} from "@/api/generated";
import { type LiveUpdates, openLiveUpdates } from "@/api/liveUpdates";
import { useServices } from "@/services/Services";
import type { AnyPhoto } from "@/utils/photos";

/** Sending the same input again resumes its job instead of starting, and paying for, another. */
export interface PhotoJobInput {
  id: string;
  photo: AnyPhoto;
}

/** Uploads a photo, starts a job on it, and settles when the worker has finished. */
export type PhotoJob = UseMutationResult<Identification, Error, PhotoJobInput>;

type StatusSelector = (identification: Identification) => JobStatus | undefined;

async function waitUntilDone(
  initialIdentification: Identification,
  selectStatus: StatusSelector,
  liveUpdates: LiveUpdates,
): Promise<Identification> {
  const deadline = Date.now() + REQUEST_TIMEOUT_MS;
  let identification = initialIdentification;
  let isLastPoll = false;
  while (selectStatus(identification) === "pending" && !isLastPoll) {
    await liveUpdates.waitForUpdate(POLL_INTERVAL_MS);
    // Read before the request, because a suspended app can handle an old response much later.
    isLastPoll = Date.now() >= deadline;
    identification = await fetchIdentification(identification.id);
  }
  if (selectStatus(identification) !== "done") throw createClientError("identification_failed");
  return identification;
}

function usePhotoJob(
  startJob: (photoId: string, id: string) => Promise<{ data: Identification }>,
  selectStatus: StatusSelector,
): PhotoJob {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const uploadPhoto = useUploadPhoto();

  return useMutation({
    mutationFn: async ({ id, photo }) => {
      // Opened first, so that it connects while the photo uploads.
      const liveUpdates = openLiveUpdates(apiUrl);
      try {
        const { data } = await startJob(await uploadPhoto(photo), id);
        return await waitUntilDone(data, selectStatus, liveUpdates);
      } finally {
        liveUpdates.close();
      }
    },
    onSuccess: (identification) => cacheIdentification(queryClient, identification),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey }),
  });
}

export function useIdentifyPhoto(): PhotoJob {
  return usePhotoJob(
    (photoId, id) => createIdentification({ body: { id, photoId } }),
    ({ status }) => status,
  );
}

export function useAddAngle(identificationId: string): PhotoJob {
  return usePhotoJob(
    (photoId) => addIdentificationAngle({ path: { id: identificationId }, body: { photoId } }),
    ({ angles }) => angles.at(-1)?.status,
  );
}
