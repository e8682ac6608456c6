import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { type EditableResource, refreshQueries } from "@/api/editableResource";
import {
  createVendor,
  deleteVendor,
  getVendor,
  listVendors,
  type ListVendorsData,
  updateVendor,
  type Vendor,
  type VendorRequest,
} from "@/api/generated";
import { CURSOR_PAGINATION, flattenPages } from "@/api/pagination";

export type VendorQuery = NonNullable<ListVendorsData["query"]>;

/** Strongest evidence first. The previous rows stay while a changed query loads. */
export function useVendors(query: VendorQuery): UseInfiniteQueryResult<Vendor[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ["vendors", "list", query],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listVendors({ query: { ...query, cursor }, signal })).data,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useVendor(id: string): UseQueryResult<Vendor> {
  return useQuery({
    queryKey: ["vendors", "detail", id],
    queryFn: async ({ signal }) => (await getVendor({ path: { id }, signal })).data,
  });
}

export const vendorResource: EditableResource<Vendor, VendorRequest> = {
  createRow: createVendor,
  updateRow: updateVendor,
  deleteRow: deleteVendor,
  updateCache: (queryClient) => refreshQueries(queryClient, [["vendors"]]),
};
