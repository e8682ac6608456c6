import { formatCoordinates, parseCoordinates } from "./coordinatesText";

it.each([
  "42.5195, -70.8967",
  "42.5195,-70.8967",
  "42.5195 -70.8967",
  "(42.5195, -70.8967)",
  "42.5195, −70.8967",
  "42,5195, -70,8967",
  "42.5195° N, 70.8967° W",
  "42.5195n 70.8967w",
])("reads %s", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 42.5195, lng: -70.8967 });
});

it.each(["", "Salem", "42.5195", "42.5, -70.9, 15", "42°31'10\"N 70°53'48\"W"])(
  "does not guess at %j",
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it("formats a position without exponents or excess digits", () => {
  expect(formatCoordinates({ lat: 51.477928123, lng: 1e-8 })).toBe("51.477928, 0");
});
