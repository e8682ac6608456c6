import { getFirstSentence } from "./firstSentence";

it.each([
  ["Begin small. One habit will do.", "Begin small."],
  ["Why wait? Begin today.", "Why wait?"],
  ["Walk 2.5 miles. Then rest.", "Walk 2.5 miles."],
  ["A month for finishing things", "A month for finishing things"],
])("takes the first sentence of %j", (text, expectedSentence) => {
  expect(getFirstSentence(text)).toBe(expectedSentence);
});
