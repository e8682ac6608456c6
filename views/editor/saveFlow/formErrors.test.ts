import { findFirstErrorPath } from "./formErrors";

const ERROR = { message: "This can't be empty." };

it.each([
  [{}, undefined],
  [{ notes: ERROR, name: ERROR }, "name"],
  [{ notes: ERROR, photos: [undefined, { author: ERROR }] }, "photos.1.author"],
])("finds the topmost error of %j", (errors, expectedPath) => {
  expect(findFirstErrorPath(errors, ["name", "photos", "notes"])).toBe(expectedPath);
});
