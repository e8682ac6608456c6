import { formatPostAge } from "./formatPostAge";

const NOW = new Date("2027-03-10T12:00:00");

it.each([
  ["2027-03-10T11:59:30", "Just now"],
  ["2027-03-10T11:01:00", "59 min"],
  ["2027-03-10T10:00:00", "2 h"],
  ["2027-03-04T11:00:00", "6 d"],
  ["2027-03-03T11:00:00", "3 Mar"],
  ["2026-12-24T11:00:00", "24 Dec 2026"],
])("formats %s as %s", (createdAt, expected) => {
  expect(formatPostAge(createdAt, NOW)).toBe(expected);
});

it("shows no negative age when the phone's clock is slow", () => {
  expect(formatPostAge("2027-03-10T14:00:00", NOW)).toBe("Just now");
});
