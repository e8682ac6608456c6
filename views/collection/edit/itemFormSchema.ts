import type { Control } from "react-hook-form";
import { z } from "zod";

import { zCategory, zCollectionItemRequest } from "@/api/generated/zod.gen";
import { normaliseDecimal } from "@/utils/decimals";
import type { AnyPhoto } from "@/utils/photos";

export const MAX_PHOTO_COUNT = 5;

const requestSchema = zCollectionItemRequest.omit({ id: true, photoIds: true }).required();

/** Reads typed text as the API's decimal. */
function createDecimalSchema(
  apiSchema: z.ZodType,
  message: string,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => (text === "" ? null : normaliseDecimal(text)))
    .refine((decimal) => Number(decimal) >= 0 && apiSchema.safeParse(decimal).success, message);
}

export const itemFormSchema = requestSchema
  .extend({
    photos: z.array(z.custom<AnyPhoto>()),
    /** Set when `categoryId` belongs to a category that the save has yet to create. */
    newCategoryName: zCategory.shape.name,
    price: createDecimalSchema(requestSchema.shape.price, "Enter a price like 12.50."),
    weightGrams: createDecimalSchema(requestSchema.shape.weightGrams, "Enter a weight like 42.5."),
  })
  .refine(
    ({ photos, crystalId, customCrystalName, customName }) =>
      photos.length > 0 || crystalId !== null || customCrystalName !== "" || customName !== "",
    { path: ["customName"], message: "Add a photo, a crystal or a name." },
  );

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;
export type ItemFormControl = Control<ItemFormValues, unknown, ItemFormOutput>;

export function getCharacterLimit(fieldName: "intention" | "notes"): number | null {
  return requestSchema.shape[fieldName].unwrap().unwrap().maxLength;
}
