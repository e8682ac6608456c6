import { getUtcMonth, listEditableMonths } from "./months";

it("takes the month from UTC, not from the editor's time zone", () => {
  expect(getUtcMonth(new Date("2027-01-31T20:00:00-10:00"))).toBe("2027-02");
});

it("offers the gaps between known months, and one month beyond each end", () => {
  const expectedMonths = ["2027-03", "2027-02", "2027-01", "2026-12", "2026-11"];

  expect(listEditableMonths(["2026-12", "2027-02"])).toEqual(expectedMonths);
});
