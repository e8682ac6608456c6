import { splitHeadline } from "./splitHeadline";

it.each([
  ["Begin small. One habit will do.", "Begin small.", "One habit will do."],
  ["Why wait? Begin today.", "Why wait?", "Begin today."],
  ["Walk 2.5 miles. Then rest.", "Walk 2.5 miles.", "Then rest."],
  ["A month for finishing things", "A month for finishing things", ""],
])("splits %j after its first sentence", (text, headline, remainder) => {
  expect(splitHeadline(text)).toEqual({ headline, remainder });
});
