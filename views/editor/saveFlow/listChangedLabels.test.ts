import { listChangedLabels } from "./listChangedLabels";

const LABELS = { photos: "Photos" };
const OLD_VALUES = { photos: [{ id: "1", url: "/photos/1?signature=a" }] };

it("reports a replaced photo", () => {
  const newValues = { photos: [{ id: "2", url: "/photos/2" }] };

  expect(listChangedLabels(LABELS, OLD_VALUES, newValues)).toEqual(["Photos"]);
});

it("ignores a new signature on the same photo", () => {
  const newValues = { photos: [{ id: "1", url: "/photos/1?signature=b" }] };

  expect(listChangedLabels(LABELS, OLD_VALUES, newValues)).toEqual([]);
});
