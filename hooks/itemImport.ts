import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccount } from "./account";
import { categoriesQuery } from "./categories";
import { itemsQuery } from "./items";

import { hasErrorCode } from "@/api/ApiError";
import { importItems, type ImportReport, type ItemImportRequest } from "@/api/generated";
import { serializeMultipartBody } from "@/api/multipart";
import { useServices } from "@/services/Services";

const PREVIEW_KEY = ["importPreview"];

export type ImportOptions = Omit<ItemImportRequest, "file" | "dryRun">;

function useImportRequest(
  fileUri: string,
): (options: Omit<ItemImportRequest, "file">) => Promise<ImportReport> {
  const { readFile } = useServices();

  return async (options) => {
    const body = { ...options, file: await readFile(fileUri) };
    return (await importItems({ body, bodySerializer: serializeMultipartBody })).data;
  };
}

/** What importing the file would do. It is checked again when the options or the plan change. */
export function useImportPreview(
  fileUri: string,
  options: ImportOptions,
): UseQueryResult<ImportReport> {
  const sendRequest = useImportRequest(fileUri);
  const itemLimit = useAccount().data?.itemLimit;

  return useQuery({
    queryKey: [...PREVIEW_KEY, fileUri, options, itemLimit],
    queryFn: () => sendRequest({ ...options, dryRun: true }),
    placeholderData: keepPreviousData,
    // Each check uploads the file, so returning to the app does not repeat it.
    staleTime: Infinity,
  });
}

export function useImportItems(
  fileUri: string,
): UseMutationResult<ImportReport, Error, ImportOptions> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: useImportRequest(fileUri),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: itemsQuery.queryKey }),
        queryClient.invalidateQueries({ queryKey: categoriesQuery.queryKey }),
      ]),
    onError: (error) => {
      if (hasErrorCode(error, "collection_limit_exceeded")) {
        void queryClient.invalidateQueries({ queryKey: PREVIEW_KEY });
      }
    },
  });
}
