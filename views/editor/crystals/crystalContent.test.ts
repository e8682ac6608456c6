import { CRYSTAL_CONTENT } from "./crystalContent";

import type { Crystal } from "@/api/generated";
import { zCrystalRequest } from "@/api/generated/zod.gen";
import { buildCrystal, buildCrystalPhoto } from "@/dev/api/crystals";

const { schema, buildValues, buildBody } = CRYSTAL_CONTENT;
const VALID_VALUES = buildValues(buildCrystal());

function buildUneditedBody(crystal: Crystal, baseRow: Crystal | null) {
  return buildBody(schema.parse(buildValues(crystal)), {
    baseRow,
    uploadPhoto: async ({ id }) => id,
  });
}

it("sends every field of a new entry", async () => {
  const crystal = buildCrystal({ photos: [buildCrystalPhoto({ commonsFileName: "Geode.jpg" })] });
  const expectedBody = zCrystalRequest.omit({ id: true, updatedAt: true }).parse(crystal);

  expect(await buildUneditedBody(crystal, null)).toEqual(expectedBody);
});

it("leaves an existing entry's unchanged photos out", async () => {
  const crystal = buildCrystal({ photos: [buildCrystalPhoto()] });

  const body = await buildUneditedBody(crystal, crystal);

  expect(body.photos).toBeUndefined();
});

it("starts a new entry with unknown hazards", () => {
  expect(buildValues(null)).toMatchObject({
    waterRating: "unknown",
    sunlightRating: "unknown",
    toxicityRating: "unknown",
  });
});

it("reads a decimal comma", () => {
  expect(schema.parse({ ...VALID_VALUES, hardnessMin: "6,5" }).hardnessMin).toBe(6.5);
});

it.each(["", "hard", "0", "11"])("refuses a hardness of %j", (hardnessMin) => {
  expect(schema.safeParse({ ...VALID_VALUES, hardnessMin }).success).toBe(false);
});

it("drops a list's blank rows", () => {
  expect(schema.parse({ ...VALID_VALUES, origins: ["", "Peru"] }).origins).toEqual(["Peru"]);
});
