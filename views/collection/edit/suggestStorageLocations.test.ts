import { suggestStorageLocations } from "./suggestStorageLocations";

import { buildItem } from "@/dev/api/collection";

const items = ["Desk", "", "Bedroom shelf", "Bedroom shelf"].map((storageLocation) =>
  buildItem({ storageLocation }),
);

it.each([
  ["", ["Bedroom shelf", "Desk"]],
  ["SHE", ["Bedroom shelf"]],
  ["Desk", []],
])("completes %j with %j", (typedText, expectedLocations) => {
  expect(suggestStorageLocations(items, typedText)).toEqual(expectedLocations);
});
