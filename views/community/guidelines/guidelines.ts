import type { IconName } from "@/components/Icon";
import type { ThemeColour } from "@/tamagui.config";

interface Guideline {
  icon: IconName;
  fill: ThemeColour;
  title: string;
  text: string;
}

export const GUIDELINES: Guideline[] = [
  {
    icon: "camera",
    fill: "$secondary",
    title: "Share your own photos",
    text: "Post stones that you photographed. Leave out faces, addresses and private details.",
  },
  {
    icon: "heart",
    fill: "$dangerBackground",
    title: "Be kind",
    text: "We don't tolerate harassment, hate, violence or sexual content.",
  },
  {
    icon: "megaphone",
    fill: "$warningBackground",
    title: "No selling or spam",
    text: "Leave out adverts, offers to trade and links to shops.",
  },
  {
    icon: "medkit",
    fill: "$confidenceBackground",
    title: "No health claims",
    text: "Share what a stone means to you, but never say that it treats an illness or belongs in drinking water.",
  },
  {
    icon: "leaf",
    fill: "$selectedBackground",
    title: "Collect with care",
    text: "Don't encourage taking stones from protected or private land.",
  },
];
