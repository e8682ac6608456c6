import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";
import { zZodiacSign } from "@/api/generated/zod.gen";

export function buildHoroscope(fields?: Partial<Api.Horoscope>): Api.Horoscope {
  return {
    id: randomUUID(),
    month: "2027-01",
    sign: "aries",
    text: "Begin smaller than you want to. One habit will do.",
    crystalId: null,
    updatedAt: "2027-01-01T12:00:00Z",
    ...fields,
  };
}

export function createHoroscopeRoutes({ horoscopes }: FakeApi): FakeRoute[] {
  function listMonths(): string[] {
    return [...new Set(horoscopes.rows.map(({ month }) => month))].sort().reverse();
  }

  function getMonthPage(month: string | undefined): Api.PaginatedHoroscopeList {
    return horoscopes.getPage((horoscope) => horoscope.month === month);
  }

  function summariseMonth(month: string): Api.HoroscopeMonth {
    const signs = getMonthPage(month).results.map(({ sign }) => sign);
    return { month, missingSigns: zZodiacSign.options.filter((sign) => !signs.includes(sign)) };
  }

  return [
    defineRoute<Api.ListHoroscopesData, Api.PaginatedHoroscopeList>(
      "GET /horoscopes",
      ({ query: { month, sign, search = "" } }) =>
        horoscopes.getPage(
          (row) =>
            (!month || row.month === month) &&
            (!sign || row.sign === sign) &&
            row.text.includes(search),
        ),
    ),
    defineRoute<Api.ListLatestHoroscopesData, Api.Horoscope[]>(
      "GET /horoscopes/latest",
      () => getMonthPage(listMonths()[0]).results,
    ),
    defineRoute<Api.ListHoroscopeMonthsData, Api.HoroscopeMonth[]>("GET /horoscopes/months", () =>
      listMonths().map(summariseMonth),
    ),
  ];
}
