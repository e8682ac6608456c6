import type { Category, CollectionItem } from "@/api/generated";
import type { IconName } from "@/components/Icon";
import { formatDate } from "@/utils/dates";

interface ItemFact {
  icon: IconName;
  label: string;
  value: string;
}

export function formatPrice({
  price,
  currency,
}: Pick<CollectionItem, "price" | "currency">): string {
  if (price === null) return "";
  const options: Intl.NumberFormatOptions = currency
    ? { style: "currency", currency }
    : { minimumFractionDigits: 2 };
  return Number(price).toLocaleString("en-GB", options);
}

export function formatWeight({ weightGrams }: Pick<CollectionItem, "weightGrams">): string {
  return weightGrams === null ? "" : `${Number(weightGrams).toLocaleString("en-GB")} g`;
}

/** The item's short fields, without those that are empty. */
export function listItemFacts(item: CollectionItem, category: Category | undefined): ItemFact[] {
  const acquiredOn = item.acquiredOn ? formatDate(item.acquiredOn) : "";
  const facts: ItemFact[] = [
    { icon: "pricetag-outline", label: "Category", value: category?.name ?? "Uncategorised" },
    { icon: "home-outline", label: "Storage location", value: item.storageLocation },
    { icon: "calendar-outline", label: "Acquired on", value: acquiredOn },
    { icon: "storefront-outline", label: "Source", value: item.source ?? "" },
    { icon: "earth-outline", label: "Locality", value: item.locality },
    { icon: "cash-outline", label: "Price", value: formatPrice(item) },
    { icon: "scale-outline", label: "Weight", value: formatWeight(item) },
    { icon: "time-outline", label: "Added", value: formatDate(item.createdAt) },
  ];
  return facts.filter(({ value }) => value !== "");
}
