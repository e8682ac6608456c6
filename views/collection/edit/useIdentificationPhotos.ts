import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Photo } from "@/api/generated";
import { fetchIdentification } from "@/hooks/identifications";
import { listIdentificationPhotos } from "@/utils/listIdentificationPhotos";

/** The photos of an identification, or none when `identificationId` is undefined. */
export function useIdentificationPhotos(identificationId?: string): UseQueryResult<Photo[]> {
  return useQuery({
    queryKey: ["identifications", "photos", identificationId],
    queryFn: identificationId
      ? async () => listIdentificationPhotos(await fetchIdentification(identificationId))
      : skipToken,
    initialData: identificationId ? undefined : [],
    // Never cached: deleting an item deletes the photos that it shared with the identification.
    gcTime: 0,
  });
}
