import { calculatePublishedAt } from "./calculatePublishedAt";

const NOW = new Date(2027, 0, 9, 23, 30);
const SAVED_TIMESTAMP = new Date(2027, 0, 5, 0, 15).toISOString();

it("publishes today's article now", () => {
  expect(calculatePublishedAt("2027-01-09", undefined, NOW)).toBe(NOW.toISOString());
});

it("schedules another day for its local midnight", () => {
  const expectedTimestamp = new Date(2027, 1, 1).toISOString();

  expect(calculatePublishedAt("2027-02-01", SAVED_TIMESTAMP, NOW)).toBe(expectedTimestamp);
});

it("keeps the saved time when the day is unchanged", () => {
  expect(calculatePublishedAt("2027-01-05", SAVED_TIMESTAMP, NOW)).toBe(SAVED_TIMESTAMP);
});
