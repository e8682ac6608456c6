import dayjs from "dayjs";

/** "2027-02-01" is local midnight here. `new Date` would read it as UTC, a day early in the west. */
export function parseCalendarDate(calendarDate: string): Date {
  return dayjs(calendarDate).toDate();
}

/** Returns the local day of `date` as YYYY-MM-DD. */
export function toCalendarDate(date: Date): string {
  return dayjs(date).format("YYYY-MM-DD");
}

/** Formats a calendar date or a timestamp as "1 February 2027". */
export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format("D MMMM YYYY");
}

/** Formats a calendar date or a timestamp as "1 Feb 2027", with no-break spaces. */
export function formatShortDate(isoDate: string): string {
  return dayjs(isoDate).format("D\u00A0MMM\u00A0YYYY");
}

/** Formats a calendar date or a timestamp as "1 February", with a no-break space. */
export function formatDayAndMonth(isoDate: string): string {
  return dayjs(isoDate).format("D\u00A0MMMM");
}

/** Formats "2027-02", or a timestamp in that month, as "February 2027". */
export function formatMonth(month: string): string {
  return dayjs(month).format("MMMM YYYY");
}

/** Formats "2027-02" as "February". */
export function formatMonthName(month: string): string {
  return dayjs(month).format("MMMM");
}
