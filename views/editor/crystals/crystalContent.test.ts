import { CRYSTAL_CONTENT } from "./crystalContent";

import { zCrystalRequest } from "@/api/generated/zod.gen";
import { buildCrystal, buildCrystalPhoto } from "@/dev/api/crystals";

const { schema, buildValues, buildBody } = CRYSTAL_CONTENT;
const VALID_VALUES = buildValues(buildCrystal());

it("sends back every field of an untouched entry", async () => {
  const crystal = buildCrystal({ photos: [buildCrystalPhoto({ commonsFileName: "Geode.jpg" })] });
  const expectedBody = zCrystalRequest.omit({ id: true, updatedAt: true }).parse(crystal);

  const body = await buildBody(schema.parse(buildValues(crystal)), {
    baseRow: crystal,
    uploadPhoto: async ({ id }) => id,
  });

  expect(body).toEqual(expectedBody);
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
