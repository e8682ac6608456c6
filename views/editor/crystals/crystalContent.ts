import type { DefaultValues } from "react-hook-form";

import type { ContentType, SaveContext } from "../saveFlow/ContentType";

import {
  LABELS,
  crystalFormSchema,
  type CrystalOutput,
  type CrystalValues,
} from "./crystalFormSchema";

import type { Crystal, CrystalPhotoRequest, CrystalRequest } from "@/api/generated";
import { zCrystalPhotoRequest } from "@/api/generated/zod.gen";
import { COLOUR_SWATCHES } from "@/constants/colourSwatches";
import { crystalResource } from "@/hooks/crystals";

/** Hazard ratings default to "unknown". `crystalSystem` and `magnetism` have no default. */
const EMPTY_VALUES: Omit<CrystalValues, "crystalSystem" | "magnetism"> = {
  name: "",
  aliases: [],
  summary: "",
  description: "",
  colours: [],
  varietyOf: "",
  isManMade: false,
  photos: [],
  artwork: { shape: "tumbled", pattern: "plain", colours: [...COLOUR_SWATCHES.grey] },
  composition: "",
  hardnessMin: "",
  hardnessMax: "",
  specificGravityMin: "",
  specificGravityMax: "",
  lustres: [],
  transparencies: [],
  streak: "unknown",
  careTips: "",
  waterRating: "unknown",
  sunlightRating: "unknown",
  toxicityRating: "unknown",
  toxicityNote: "",
  properties: "",
  chakraTags: [],
  intentionTags: [],
  zodiacSigns: [],
  origins: [],
  ethicalNotes: "",
  ethicalSources: [],
  similarCrystals: [],
  treatments: [],
  imitations: [],
};

function buildValues(crystal: Crystal | null): DefaultValues<CrystalValues> {
  if (!crystal) return EMPTY_VALUES;

  return {
    ...crystal,
    hardnessMin: String(crystal.hardnessMin),
    hardnessMax: String(crystal.hardnessMax),
    specificGravityMin: String(crystal.specificGravityMin),
    specificGravityMax: String(crystal.specificGravityMax),
    // Nested, because useFieldArray replaces a row's `id` with a key of its own.
    photos: crystal.photos.map(({ id, url, thumbnailUrl, ...credit }) => ({
      ...credit,
      photo: { id, url, thumbnailUrl },
    })),
  };
}

/** Includes only the fields that a request can set, in a fixed order. */
function serialisePhotos(photos: CrystalPhotoRequest[]): string {
  return JSON.stringify(photos, Object.keys(zCrystalPhotoRequest.shape));
}

async function buildBody(
  output: CrystalOutput,
  { baseRow, uploadPhoto }: SaveContext<Crystal>,
): Promise<CrystalRequest> {
  const photos = [];
  // One at a time, so that each upload has the whole connection within its timeout.
  for (const { photo, ...credit } of output.photos) {
    photos.push({ ...credit, id: await uploadPhoto(photo) });
  }
  // A photo import keeps the entry's `updatedAt`, so an unchanged list would delete imported photos.
  const isUnchanged = baseRow && serialisePhotos(photos) === serialisePhotos(baseRow.photos);
  return { ...output, photos: isUnchanged ? undefined : photos };
}

export const CRYSTAL_CONTENT: ContentType<Crystal, CrystalValues, CrystalOutput, CrystalRequest> = {
  noun: "entry",
  deletionMessage:
    "Its photos and reference photos are deleted too. An entry that's in someone's collection can't be deleted.",
  resource: crystalResource,
  schema: crystalFormSchema,
  fieldLabels: LABELS,
  hasPhotos: ({ photos }) => photos.length > 0,
  buildValues,
  buildBody,
};
