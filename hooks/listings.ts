import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { type EditableResource, refreshQueries } from "@/api/editableResource";
import {
  createListing,
  deleteListing,
  type DirectoryListing,
  type DirectoryListingRequest,
  getListing,
  type ListingType,
  listListings,
  type ListListingsData,
  updateListing,
} from "@/api/generated";
import { CURSOR_PAGINATION, flattenPages } from "@/api/pagination";
import { type Coordinates, roundCoordinates } from "@/utils/coordinates";

/** A precision of about 100 m, which sorts by distance without revealing the user's address. */
const ORIGIN_DECIMAL_COUNT = 3;

export interface ListingFilters {
  radiusKm: number;
  type?: ListingType;
}

function useListings(query: ListListingsData["query"]): UseInfiniteQueryResult<DirectoryListing[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ["listings", "list", query],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listListings({ query: { ...query, cursor }, signal })).data,
    select: flattenPages,
  });
}

/** Nearest first. */
export function useNearbyListings(
  origin: Coordinates,
  filters: ListingFilters,
): UseInfiniteQueryResult<DirectoryListing[]> {
  return useListings({ ...roundCoordinates(origin, ORIGIN_DECIMAL_COUNT), ...filters });
}

/** Without an origin, the listing's `distanceKm` is null. */
export function useListing(id: string, origin?: Coordinates): UseQueryResult<DirectoryListing> {
  const query = origin && roundCoordinates(origin, ORIGIN_DECIMAL_COUNT);

  return useQuery({
    queryKey: ["listings", "detail", id, query],
    queryFn: async ({ signal }) => (await getListing({ path: { id }, query, signal })).data,
  });
}

/** For editors: inactive listings too, wherever they are, newest first. */
export function useAllListings(
  search: string | undefined,
): UseInfiniteQueryResult<DirectoryListing[]> {
  return useListings({ search });
}

export const listingResource: EditableResource<DirectoryListing, DirectoryListingRequest> = {
  createRow: createListing,
  updateRow: updateListing,
  deleteRow: deleteListing,
  updateCache: (queryClient) => refreshQueries(queryClient, [["listings"]]),
};
