import { parseCalendarDate, toCalendarDate } from "@/utils/dates";

/** Turns the editor's local day into a timestamp. An unchanged day keeps `savedTimestamp`. */
export function calculatePublishedAt(
  publishedOn: string,
  savedTimestamp: string | undefined,
  now: Date,
): string {
  if (savedTimestamp && toCalendarDate(new Date(savedTimestamp)) === publishedOn)
    return savedTimestamp;

  // Midnight would sort a new article below the ones published earlier today.
  const isToday = publishedOn === toCalendarDate(now);
  return (isToday ? now : parseCalendarDate(publishedOn)).toISOString();
}
