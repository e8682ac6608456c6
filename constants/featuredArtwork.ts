import type { NamedArtwork } from "@/utils/artwork/types";

/** Stones for the welcome cards and empty states, which must render without the server. */
export const FEATURED_ARTWORK = {
  amethyst: {
    name: "Amethyst",
    artwork: { shape: "cluster", pattern: "plain", colours: ["#5B2A9A", "#B58FE0"] },
  },
  malachite: {
    name: "Malachite",
    artwork: { shape: "botryoidal", pattern: "striped", colours: ["#1F9D67", "#0B4630"] },
  },
  agate: {
    name: "Agate",
    artwork: { shape: "slice", pattern: "striped", colours: ["#3579C8", "#E4F0FB"] },
  },
  fluorite: {
    name: "Fluorite",
    artwork: { shape: "cubes", pattern: "plain", colours: ["#45BFA9", "#7B4FD0"] },
  },
  citrine: {
    name: "Citrine",
    artwork: { shape: "point", pattern: "plain", colours: ["#EDA426", "#FCEFC9"] },
  },
  roseQuartz: {
    name: "Rose quartz",
    artwork: { shape: "tumbled", pattern: "cloudy", colours: ["#F2A3B8", "#FDE3EA"] },
  },
  lapisLazuli: {
    name: "Lapis lazuli",
    artwork: { shape: "tumbled", pattern: "speckled", colours: ["#2140B0", "#E6C463"] },
  },
  pyrite: {
    name: "Pyrite",
    artwork: { shape: "cubes", pattern: "plain", colours: ["#D4AC3F", "#6B4E14"] },
  },
  clearQuartz: {
    name: "Clear quartz",
    artwork: { shape: "cluster", pattern: "plain", colours: ["#DCE4F0", "#FFFFFF"] },
  },
} as const satisfies Record<string, NamedArtwork>;
