import { getExcerpt } from "./markdownTokens";

it.each([
  ["Keep **selenite** [dry](https://example.com).", "Keep selenite dry."],
  ["## Care\n\nDust it.\n\nNever soak it.", "Dust it."],
  ["- Only a list", ""],
])("takes the excerpt of %j", (source, expectedExcerpt) => {
  expect(getExcerpt(source)).toBe(expectedExcerpt);
});
