import dayjs from "dayjs";

const MAX_RELATIVE_DAY_COUNT = 6;

/** Formats "Just now", "5 min", "2 h" or "3 d", and from a week on, the date. */
export function formatPostAge(createdAt: string, now: Date): string {
  const dayCount = dayjs(now).diff(createdAt, "day");
  const hourCount = dayjs(now).diff(createdAt, "hour");
  const minuteCount = dayjs(now).diff(createdAt, "minute");

  if (dayCount > MAX_RELATIVE_DAY_COUNT) {
    const date = dayjs(createdAt);
    return date.format(date.isSame(now, "year") ? "D MMM" : "D MMM YYYY");
  }
  if (dayCount > 0) return `${dayCount} d`;
  if (hourCount > 0) return `${hourCount} h`;
  return minuteCount > 0 ? `${minuteCount} min` : "Just now";
}
