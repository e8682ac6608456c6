import dayjs from "dayjs";

import { formatDayAndMonth } from "./dates";

import type { ZodiacSign } from "@/api/generated";

/** The first and last day of each sign, as MM-DD, in the zodiac's order. */
const SIGN_DATES: Record<ZodiacSign, [string, string]> = {
  aries: ["03-21", "04-19"],
  taurus: ["04-20", "05-20"],
  gemini: ["05-21", "06-20"],
  cancer: ["06-21", "07-22"],
  leo: ["07-23", "08-22"],
  virgo: ["08-23", "09-22"],
  libra: ["09-23", "10-22"],
  scorpio: ["10-23", "11-21"],
  sagittarius: ["11-22", "12-21"],
  capricorn: ["12-22", "01-19"],
  aquarius: ["01-20", "02-18"],
  pisces: ["02-19", "03-20"],
};
const SIGNS = Object.keys(SIGN_DATES) as ZodiacSign[];
/** Completes an MM-DD date for parsing. It is never shown. */
const ARBITRARY_YEAR = 2000;

export function getSignForDate(date: Date): ZodiacSign {
  const day = dayjs(date).format("MM-DD");
  const matchingSign = SIGNS.find((sign) => {
    const [firstDay, lastDay] = SIGN_DATES[sign];
    return firstDay <= day && day <= lastDay;
  });
  // Capricorn spans the new year, so its range matches no day.
  return matchingSign ?? "capricorn";
}

/** Formats "21 March – 19 April". */
export function formatSignDates(sign: ZodiacSign): string {
  return SIGN_DATES[sign].map((day) => formatDayAndMonth(`${ARBITRARY_YEAR}-${day}`)).join(" – ");
}

export function sortBySign<Row extends { sign: ZodiacSign }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((first, second) => SIGNS.indexOf(first.sign) - SIGNS.indexOf(second.sign));
}
