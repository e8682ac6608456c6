import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { z } from "zod";

import {
  type Horoscope,
  listHoroscopeMonths,
  listHoroscopes,
  listLatestHoroscopes,
} from "@/api/generated";
import { zHoroscope } from "@/api/generated/zod.gen";
import { defineOfflineQuery } from "@/api/offlineQuery";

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
