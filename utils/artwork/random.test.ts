import { createRandomGenerator } from "./random";

function generateSequence(seed) {
  const getRandom = createRandomGenerator(seed);
  return Array.from({ length: 200 }, () => getRandom(-2, 2));
}

it("repeats the sequence for the same seed", () => {
  expect(generateSequence("Amethyst")).toEqual(generateSequence("Amethyst"));
});

it("gives another sequence for an anagram of the seed", () => {
  expect(generateSequence("opal")).not.toEqual(generateSequence("lapo"));
});

it("covers the range from minimum to maximum and stays inside it", () => {
  const integers = new Set(generateSequence("Amethyst").map(Math.floor));

  expect(integers).toEqual(new Set([-2, -1, 0, 1]));
});
