import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getIdentificationStatistics, type IdentificationStatistics } from "@/api/generated";

export function useIdentificationStatistics(): UseQueryResult<IdentificationStatistics> {
  return useQuery({
    queryKey: ["identificationStatistics"],
    queryFn: async () => (await getIdentificationStatistics()).data,
  });
}
