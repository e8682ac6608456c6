import type { z } from "zod";

import type { ContentType } from "../saveFlow/ContentType";

import type { Horoscope, HoroscopeRequest, ZodiacSign } from "@/api/generated";
import { zHoroscopeRequest } from "@/api/generated/zod.gen";
import { horoscopeResource } from "@/hooks/horoscopes";

const schema = zHoroscopeRequest.pick({ text: true, crystalId: true }).required();

type Values = z.infer<typeof schema>;

export const LABELS = { text: "Horoscope", crystalId: "Stone of the month" };
export const MAX_TEXT_LENGTH = zHoroscopeRequest.shape.text.maxLength;

export function buildHoroscopeContent(
  month: string,
  sign: ZodiacSign,
): ContentType<Horoscope, Values, Values, HoroscopeRequest> {
  return {
    noun: "horoscope",
    deletionMessage: "The sign is missing from this month until you write another.",
    resource: horoscopeResource,
    schema,
    fieldLabels: LABELS,
    buildValues: (horoscope) => horoscope ?? { text: "", crystalId: null },
    buildBody: (output) => ({ ...output, month, sign }),
  };
}
