import { getGreeting } from "./greeting";

it.each([
  [4, "Good evening"],
  [5, "Good morning"],
  [12, "Good afternoon"],
  [18, "Good evening"],
])("greets at %i:00 with %j", (hour, expectedGreeting) => {
  expect(getGreeting(new Date(2027, 0, 1, hour))).toBe(expectedGreeting);
});
