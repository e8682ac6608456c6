import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Photo } from "@/api/generated";
import { fetchIdentification } from "@/hooks/identifications";

async function fetchIdentificationPhotos(id: string): Promise<Photo[]> {
  const identification = await fetchIdentification(id);
  const doneAngles = identification.angles.filter(({ status }) => status === "done");
  return [identification, ...doneAngles].flatMap(({ photo }) => photo ?? []);
}

/** The photos of an identification, or none when `identificationId` is undefined. */
export function useIdentificationPhotos(identificationId?: string): UseQueryResult<Photo[]> {
  return useQuery({
    queryKey: ["identificationPhotos", identificationId],
    queryFn: identificationId ? () => fetchIdentificationPhotos(identificationId) : skipToken,
    initialData: identificationId ? undefined : [],
    // Never cached: deleting an item deletes the photos that it shared with the identification.
    gcTime: 0,
  });
}
