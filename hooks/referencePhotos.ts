import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { guideQuery, updateCachedCrystal } from "./crystals";
import { useUploadPhoto } from "./photos";

import { ignoreNotFound } from "@/api/ApiError";
import {
  createReferencePhoto,
  type Crystal,
  deleteReferencePhoto,
  getCrystal,
  listReferencePhotos,
  type ReferencePhoto,
} from "@/api/generated";
import type { LocalPhoto } from "@/utils/photos";

/** The server's threshold: a crystal with this many embedded photos is identifiable. */
export const MIN_REFERENCE_PHOTO_COUNT = 5;

const POLL_INTERVAL_MS = 1500;
const REFERENCES_KEY = ["references"];

export interface CrystalReferences {
  crystal: Crystal;
  photos: ReferencePhoto[];
}

async function fetchReferences(
  queryClient: QueryClient,
  crystalId: string,
): Promise<CrystalReferences> {
  const [{ data: photos }, { data: crystal }] = await Promise.all([
    listReferencePhotos({ query: { crystalId } }),
    getCrystal({ path: { id: crystalId } }),
  ]);

  const guide = queryClient.getQueryData(guideQuery.queryKey);
  if (guide?.crystals.find(({ id }) => id === crystalId)?.identifiable !== crystal.identifiable) {
    await updateCachedCrystal(queryClient, crystalId, crystal);
  }
  return { crystal, photos };
}

/** The worker embeds the photos first, and sets `identifiable` afterwards. */
function isAwaitingWorker({ crystal, photos }: CrystalReferences): boolean {
  const isIdentifiablePending = photos.length >= MIN_REFERENCE_PHOTO_COUNT && !crystal.identifiable;
  return isIdentifiablePending || photos.some(({ isEmbedded }) => !isEmbedded);
}

export function useCrystalReferences(crystalId: string): UseQueryResult<CrystalReferences> {
  return useQuery({
    queryKey: [...REFERENCES_KEY, crystalId],
    queryFn: ({ client }) => fetchReferences(client, crystalId),
    refetchInterval: ({ state }) => state.data && isAwaitingWorker(state.data) && POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Sending the same photos again adds only those that a failed attempt left out. */
export function useAddReferencePhotos(
  crystalId: string,
): UseMutationResult<void, Error, LocalPhoto[]> {
  const queryClient = useQueryClient();
  const uploadPhoto = useUploadPhoto();

  return useMutation({
    mutationFn: async (photos) => {
      for (const photo of photos) {
        await createReferencePhoto({ body: { crystalId, photoId: await uploadPhoto(photo) } });
      }
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: REFERENCES_KEY }),
  });
}

export function useDeleteReferencePhoto(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id) => deleteReferencePhoto({ path: { id } }).catch(ignoreNotFound),
    onSettled: () => queryClient.invalidateQueries({ queryKey: REFERENCES_KEY }),
  });
}
