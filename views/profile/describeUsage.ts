import type { CollectionItem } from "@/api/generated";
import { formatMonth } from "@/utils/dates";
import { formatCount } from "@/utils/formatCount";

export function describeUsage(
  items: Pick<CollectionItem, "crystalId">[],
  joinedAt: string,
): string {
  const joinMonth = formatMonth(joinedAt);
  if (items.length === 0) return `You joined in ${joinMonth}.`;

  const kindCount = new Set(items.flatMap(({ crystalId }) => crystalId ?? [])).size;
  const stones = formatCount(items.length, "stone");
  const collection = kindCount > 1 ? `${stones} of ${kindCount} kinds` : stones;
  return `You've collected ${collection} since ${joinMonth}.`;
}
