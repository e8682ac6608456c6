import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { z } from "zod";

import { type EditableResource, refreshQueries } from "@/api/editableResource";
import {
  createHoroscope,
  deleteHoroscope,
  type Horoscope,
  type HoroscopeMonth,
  type HoroscopeRequest,
  listHoroscopeMonths,
  listHoroscopes,
  listLatestHoroscopes,
  updateHoroscope,
} from "@/api/generated";
import { zHoroscope } from "@/api/generated/zod.gen";
import { defineOfflineQuery } from "@/api/offlineQuery";
import { CURSOR_PAGINATION, flattenPages } from "@/api/pagination";

const latestHoroscopesQuery = defineOfflineQuery<Horoscope[]>(
  "latestHoroscopes",
  z.array(zHoroscope),
  async () => (await listLatestHoroscopes()).data,
);

/** The current month's horoscopes or, if it has none, the latest earlier month's. */
export function useLatestHoroscopes(): UseQueryResult<Horoscope[]> {
  return useQuery(latestHoroscopesQuery);
}

/** Sends no request while `month` (YYYY-MM) is null. */
export function useMonthHoroscopes(month: string | null): UseQueryResult<Horoscope[]> {
  return useQuery({
    queryKey: ["horoscopes", "month", month],
    queryFn:
      month === null
        ? skipToken
        : async () => (await listHoroscopes({ query: { month } })).data.results,
  });
}

/** The released months as YYYY-MM, newest first. */
export function useHoroscopeMonths(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ["horoscopes", "months"],
    queryFn: async () => (await listHoroscopeMonths()).data.map(({ month }) => month),
  });
}

/** For editors: unreleased months too, each with the signs that it lacks. */
export function useAllHoroscopeMonths(): UseQueryResult<HoroscopeMonth[]> {
  return useQuery({
    queryKey: ["horoscopes", "allMonths"],
    queryFn: async () => (await listHoroscopeMonths({ query: { includeScheduled: true } })).data,
  });
}

/** For editors: unreleased horoscopes too, newest month first. */
export function useAllHoroscopes(
  filter: { month: string } | { search: string },
): UseInfiniteQueryResult<Horoscope[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ["horoscopes", "list", filter],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listHoroscopes({ query: { ...filter, includeScheduled: true, cursor }, signal })).data,
    select: flattenPages,
  });
}

export const horoscopeResource: EditableResource<Horoscope, HoroscopeRequest> = {
  createRow: createHoroscope,
  updateRow: updateHoroscope,
  deleteRow: deleteHoroscope,
  updateCache: (queryClient) =>
    refreshQueries(queryClient, [["horoscopes"], latestHoroscopesQuery.queryKey]),
};
