import { z } from "zod";

import { zPostRequest } from "@/api/generated/zod.gen";
import type { AnyPhoto } from "@/utils/photos";

export const postFormSchema = zPostRequest.omit({ photoId: true }).extend({
  photo: z.custom<AnyPhoto | null>().pipe(z.custom<AnyPhoto>(Boolean, "Add a photo to share.")),
});

export type PostFormValues = z.input<typeof postFormSchema>;
export type PostFormOutput = z.output<typeof postFormSchema>;
