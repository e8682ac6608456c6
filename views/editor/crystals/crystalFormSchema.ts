import type { Control } from "react-hook-form";
import { z } from "zod";

import { zCrystalPhotoRequest, zCrystalRequest } from "@/api/generated/zod.gen";
import { normaliseDecimal } from "@/utils/decimals";
import type { AnyPhoto } from "@/utils/photos";

function createNumberSchema(apiSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .min(1)
    .transform((text) => Number(normaliseDecimal(text)))
    .pipe(apiSchema);
}

/** Drops the rows that were added and left blank. */
function createTextListSchema(
  apiSchema: z.ZodOptional<z.ZodArray<z.ZodString>>,
): z.ZodType<string[], string[]> {
  return z
    .array(z.string())
    .transform((texts) => texts.filter((text) => text !== ""))
    .pipe(apiSchema.unwrap());
}

const { shape } = zCrystalRequest;
const creditedPhotoSchema = zCrystalPhotoRequest
  .omit({ id: true })
  .required()
  .extend({ photo: z.custom<AnyPhoto>() });

/** The server checks the rules that span fields, and reports each at its field. */
export const crystalFormSchema = zCrystalRequest
  .omit({ id: true, updatedAt: true })
  .required()
  .extend({
    photos: z.array(creditedPhotoSchema),
    colours: shape.colours.min(1),
    lustres: shape.lustres.min(1),
    transparencies: shape.transparencies.min(1),
    hardnessMin: createNumberSchema(shape.hardnessMin),
    hardnessMax: createNumberSchema(shape.hardnessMax),
    specificGravityMin: createNumberSchema(shape.specificGravityMin),
    specificGravityMax: createNumberSchema(shape.specificGravityMax),
    aliases: createTextListSchema(shape.aliases),
    origins: createTextListSchema(shape.origins),
    treatments: createTextListSchema(shape.treatments),
    imitations: createTextListSchema(shape.imitations),
  });

export type CrystalValues = z.input<typeof crystalFormSchema>;
export type CrystalOutput = z.output<typeof crystalFormSchema>;

export interface CrystalFieldsProps {
  control: Control<CrystalValues, unknown, CrystalOutput>;
}

export const LABELS: Record<keyof CrystalValues, string> = {
  name: "Name",
  aliases: "Other names",
  summary: "Summary",
  description: "Description",
  colours: "Colours",
  varietyOf: "Variety of",
  isManMade: "Man-made",
  photos: "Photos and credits",
  artwork: "Drawing",
  composition: "Composition",
  hardnessMin: "Lowest hardness",
  hardnessMax: "Highest hardness",
  specificGravityMin: "Lowest gravity",
  specificGravityMax: "Highest gravity",
  lustres: "Lustre",
  transparencies: "Transparency",
  streak: "Streak",
  crystalSystem: "Crystal system",
  magnetism: "Magnetism",
  careTips: "Care tips",
  waterRating: "Water",
  sunlightRating: "Sunlight",
  toxicityRating: "Toxicity",
  toxicityNote: "Hazard note",
  properties: "What tradition says",
  chakraTags: "Chakras",
  intentionTags: "Intentions",
  zodiacSigns: "Zodiac signs",
  origins: "Common origins",
  ethicalNotes: "Known concerns",
  ethicalSources: "Sources",
  similarCrystals: "Look-alikes",
  treatments: "Treatments",
  imitations: "Imitations",
};
