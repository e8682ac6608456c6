import type { ReactNode } from "react";

import { IconCircle } from "../IconCircle";

import type { ListingType } from "@/api/generated";

const ICON_STYLES = {
  shop: { icon: "diamond", fill: "$secondary", colour: "$link" },
  reader: { icon: "moon", fill: "$confidenceBackground", colour: "$confidenceText" },
  healer: { icon: "flower", fill: "$selectedBackground", colour: "$selectedBorder" },
  other: { icon: "sparkles", fill: "$warningBackground", colour: "$accentText" },
} as const;

export function ListingIcon({ type, size }: { type: ListingType; size: number }): ReactNode {
  return <IconCircle {...ICON_STYLES[type]} size={size} />;
}
