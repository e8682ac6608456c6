import type { ListingType } from "@/api/generated";

export const LISTING_TYPE_LABELS: Record<ListingType, string> = {
  shop: "Shop",
  reader: "Reader",
  healer: "Healer",
  other: "Other",
};
