import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type City, listCities } from "@/api/generated";

export function useCities(searchText: string): UseQueryResult<City[]> {
  return useQuery({
    queryKey: ["cities", searchText],
    queryFn: async ({ signal }) => (await listCities({ query: { q: searchText }, signal })).data,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
