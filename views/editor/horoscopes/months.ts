import dayjs from "dayjs";

/** Returns YYYY-MM in UTC, by which the server releases horoscopes. */
export function getUtcMonth(date: Date): string {
  return date.toISOString().slice(0, "YYYY-MM".length);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, "month").format("YYYY-MM");
}

/** Every month in the range of `knownMonths`, and one more at each end, newest first. */
export function listEditableMonths(knownMonths: [string, ...string[]]): string[] {
  const firstMonth = knownMonths.reduce((earliest, month) => (month < earliest ? month : earliest));
  const lastMonth = knownMonths.reduce((latest, month) => (month > latest ? month : latest));
  const rangeLength = dayjs(lastMonth).diff(firstMonth, "month") + 1;
  return Array.from({ length: rangeLength + 2 }, (_, index) => addMonths(lastMonth, 1 - index));
}
