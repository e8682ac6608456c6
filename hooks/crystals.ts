import {
  noop,
  type QueryClient,
  type QueryFunctionContext,
  QueryObserver,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { z } from "zod";

import type { EditableResource } from "@/api/editableResource";
import {
  createCrystal,
  type Crystal,
  type CrystalRequest,
  deleteCrystal,
  listCrystals,
  updateCrystal,
} from "@/api/generated";
import { zCrystal } from "@/api/generated/zod.gen";
import { defineOfflineQuery, type RefetchOptions } from "@/api/offlineQuery";

const NOT_MODIFIED_STATUS = 304;
const NO_CRYSTALS: CrystalsById = new Map();

interface Guide {
  etag: string | null;
  crystals: Crystal[];
}

export type CrystalsById = ReadonlyMap<string | null | undefined, Crystal>;

async function fetchGuide({ client, queryKey }: QueryFunctionContext): Promise<Guide> {
  const cachedGuide = client.getQueryData<Guide>(queryKey);
  const { data, error, response } = await listCrystals({
    headers: { "If-None-Match": cachedGuide?.etag ?? undefined },
    throwOnError: false,
  });

  if (data) return { etag: response.headers.get("ETag"), crystals: data };
  // There is no response when the connection failed.
  if (cachedGuide && response?.status === NOT_MODIFIED_STATUS) return cachedGuide;
  throw error;
}

export const guideQuery = defineOfflineQuery<Guide>(
  "guide",
  z.object({ etag: z.string().nullable(), crystals: z.array(zCrystal) }),
  fetchGuide,
);

/**
 * Loads the guide now, and again on reconnect and resume, so that it is available offline even if
 * no screen has shown it. Returns the unsubscribe function.
 */
export function watchGuide(queryClient: QueryClient): () => void {
  return new QueryObserver(queryClient, guideQuery).subscribe(noop);
}

/** The whole guide, from A to Z. */
export function useCrystals(options?: RefetchOptions): UseQueryResult<Crystal[]> {
  return useQuery({ ...guideQuery, ...options, select: (guide) => guide.crystals });
}

function indexCrystals(guide: Guide): CrystalsById {
  return new Map(guide.crystals.map((crystal) => [crystal.id, crystal]));
}

/** Empty until the guide has loaded. Each caller builds an index, so call it once for a list. */
export function useCrystalsById(): CrystalsById {
  return useQuery({ ...guideQuery, select: indexCrystals }).data ?? NO_CRYSTALS;
}

/** Applies a saved change without downloading the guide. `savedCrystal` is null after a deletion. */
export async function updateCachedCrystal(
  queryClient: QueryClient,
  crystalId: string,
  savedCrystal: Crystal | null,
): Promise<void> {
  const guide = queryClient.getQueryData(guideQuery.queryKey);
  if (!guide) return;

  const crystals = guide.crystals
    .filter(({ id }) => id !== crystalId)
    .concat(savedCrystal ?? [])
    .sort((first, second) => first.name.localeCompare(second.name));
  // A download that began before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey: guideQuery.queryKey });
  queryClient.setQueryData(guideQuery.queryKey, { etag: null, crystals });
}

export const crystalResource: EditableResource<Crystal, CrystalRequest> = {
  createRow: createCrystal,
  updateRow: updateCrystal,
  deleteRow: deleteCrystal,
  updateCache: updateCachedCrystal,
};
