import { parseCalendarDate } from "./dates";
import { formatSignDates, getSignForDate, sortBySign } from "./zodiac";

it.each([
  ["2027-01-01", "capricorn"],
  ["2027-01-19", "capricorn"],
  ["2027-01-20", "aquarius"],
  ["2028-02-29", "pisces"],
  ["2027-03-21", "aries"],
  ["2027-12-21", "sagittarius"],
  ["2027-12-22", "capricorn"],
])("%s falls in %s", (calendarDate, expectedSign) => {
  expect(getSignForDate(parseCalendarDate(calendarDate))).toBe(expectedSign);
});

it("formats a sign's first and last day", () => {
  expect(formatSignDates("capricorn")).toBe("22\u00A0December – 19\u00A0January");
});

it("sorts in the zodiac's order, not the alphabet's", () => {
  const rows = sortBySign([{ sign: "aquarius" }, { sign: "taurus" }, { sign: "aries" }]);

  expect(rows).toEqual([{ sign: "aries" }, { sign: "taurus" }, { sign: "aquarius" }]);
});
