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

const LIST_KEY = ["identifications", "list"];
const DETAIL_KEY = ["identifications", "detail"];

export async function fetchIdentification(id: string): Promise<Identification> {
  return (await getIdentification({ path: { id } })).data;
}

export function cacheIdentification(
  queryClient: QueryClient,
  identification: Identification,
): void {
  queryClient.setQueryData([...DETAIL_KEY, identification.id], identification);
  void queryClient.invalidateQueries({ queryKey: LIST_KEY });
}

export function useIdentification(id: string): UseQueryResult<Identification> {
  return useQuery({
    queryKey: [...DETAIL_KEY, id],
    queryFn: () => fetchIdentification(id),
    refetchInterval: ({ state }) => state.data?.status === "pending" && POLL_INTERVAL_MS,
  });
}

/** The results that the user was charged for, newest first. */
export function useIdentificationHistory(): UseInfiniteQueryResult<IdentificationSummary[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: LIST_KEY,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listIdentifications({ query: { status: "done", cursor }, signal })).data,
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
