import { buildDefaultValues } from "./buildDefaultValues";

import { buildItem } from "@/dev/api/collection";
import { buildPhoto } from "@/dev/api/photos";

it("replaces free text with the identified crystal", () => {
  const item = buildItem({ customCrystalName: "Some purple thing" });

  const values = buildDefaultValues(item, { crystalId: "amethyst-id" });

  expect(values).toMatchObject({ crystalId: "amethyst-id", customCrystalName: "" });
});

it("gives a named item a candidate that is not in the guide", () => {
  const item = buildItem({ customName: "Lake pebble" });

  const values = buildDefaultValues(item, { customCrystalName: "Basalt" });

  expect(values).toMatchObject({ customName: "Lake pebble", customCrystalName: "Basalt" });
});

it("adds the identification's other photos after the item's", () => {
  const [cover, newPhoto] = [buildPhoto(), buildPhoto()];

  const values = buildDefaultValues(buildItem({ photos: [cover] }), { photos: [newPhoto, cover] });

  expect(values.photos).toEqual([cover, newPhoto]);
});

it("adds no photo to an item that has five", () => {
  const photos = Array.from({ length: 5 }, () => buildPhoto());

  const values = buildDefaultValues(buildItem({ photos }), { photos: [buildPhoto()] });

  expect(values.photos).toEqual(photos);
});

it("does not give an existing price another currency", () => {
  const item = buildItem({ price: "12.50", currency: "" });

  expect(buildDefaultValues(item, { currency: "GBP" }).currency).toBe("");
});
