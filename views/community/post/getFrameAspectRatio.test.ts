import { getFrameAspectRatio } from "./getFrameAspectRatio";

it.each([
  [1024, 768, 4 / 3],
  [10, 1024, 4 / 5],
  [1024, 10, 16 / 9],
])("frames a %i × %i photo at %f", (width, height, expected) => {
  expect(getFrameAspectRatio({ width, height })).toBe(expected);
});
