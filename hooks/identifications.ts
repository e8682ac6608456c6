import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  type Answer,
  getIdentification,
  type Identification,
  type IdentificationSummary,
  listIdentifications,
  replaceIdentificationAnswers,
} from "@/api/generated";
import { CURSOR_PAGINATION, flattenPages } from "@/api/pagination";

export const POLL_INTERVAL_MS = 1000;

const HISTORY_KEY = ["identificationHistory"];

export async function fetchIdentification(id: string): Promise<Identification> {
  return (await getIdentification({ path: { id } })).data;
}

export function cacheIdentification(
  queryClient: QueryClient,
  identification: Identification,
): void {
  queryClient.setQueryData(["identification", identification.id], identification);
  void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
}

export function useIdentification(id: string): UseQueryResult<Identification> {
  return useQuery({
    queryKey: ["identification", id],
    queryFn: () => fetchIdentification(id),
    refetchInterval: ({ state }) => state.data?.status === "pending" && POLL_INTERVAL_MS,
  });
}

/** The results that the user was charged for, newest first. */
export function useIdentificationHistory(): UseInfiniteQueryResult<IdentificationSummary[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: HISTORY_KEY,
    queryFn: async ({ pageParam: cursor }) =>
      (await listIdentifications({ query: { status: "done", cursor } })).data,
    select: flattenPages,
    // A job can finish after the app has lost its connection, and this is where to find it.
    staleTime: 0,
  });
}

export function useReplaceAnswers(id: string): UseMutationResult<Identification, Error, Answer[]> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (answers) =>
      (await replaceIdentificationAnswers({ path: { id }, body: { answers } })).data,
    onSuccess: (identification) => cacheIdentification(queryClient, identification),
  });
}
