import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { buildPhoto } from "./photos";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";

export function buildCrystal(fields?: Partial<Api.Crystal>): Api.Crystal {
  return {
    id: randomUUID(),
    slug: "amethyst",
    name: "Amethyst",
    aliases: [],
    summary: "Purple quartz",
    description: "Iron and natural radiation turn quartz violet.",
    colours: ["purple"],
    varietyOf: "Quartz",
    isManMade: false,
    identifiable: true,
    hardnessMin: 7,
    hardnessMax: 7,
    specificGravityMin: 2.65,
    specificGravityMax: 2.65,
    composition: "SiO₂",
    streak: "white",
    lustres: ["vitreous"],
    transparencies: ["transparent"],
    crystalSystem: "trigonal",
    magnetism: "none",
    waterRating: "safe",
    sunlightRating: "safe",
    toxicityRating: "safe",
    toxicityNote: "",
    careTips: "Wash it in warm, soapy water.",
    properties: "Tradition links it with a clear head.",
    chakraTags: [],
    intentionTags: [],
    zodiacSigns: [],
    origins: ["Brazil"],
    ethicalNotes: "",
    ethicalSources: [],
    treatments: [],
    imitations: [],
    similarCrystals: [],
    artwork: { shape: "tumbled", pattern: "plain", colours: ["#7B4FB0", "#D9C7F0"] },
    photos: [],
    imageUrls: [],
    updatedAt: "2027-01-01T12:00:00Z",
    ...fields,
  };
}

export function buildCrystalPhoto(fields?: Partial<Api.CrystalPhoto>): Api.CrystalPhoto {
  return {
    ...buildPhoto(),
    author: "Sample Photographer",
    licence: "CC BY 4.0",
    licenceUrl: "https://example.com/licence",
    sourceUrl: "https://example.com/source",
    commonsFileName: "",
    ...fields,
  };
}

export function createCrystalRoutes({ crystals }: FakeApi): FakeRoute[] {
  return [defineRoute<Api.ListCrystalsData, Api.Crystal[]>("GET /crystals", () => crystals.rows)];
}
