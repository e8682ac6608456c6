import type { User } from "@/api/generated";
import { FREE_MONTHLY_CREDIT_COUNT } from "@/constants/plans";
import { formatDayAndMonth } from "@/utils/dates";

export interface Quota {
  value: string;
  /** How much of the bar is filled, from 0 to 1. An unlimited quota has no bar. */
  fraction?: number;
  note?: string;
}

const UNLIMITED: Quota = { value: "Unlimited" };

export function summariseCredits({ creditsRemaining, creditsResetOn }: User): Quota {
  if (creditsRemaining === null) return UNLIMITED;

  return {
    value: `${creditsRemaining} of ${FREE_MONTHLY_CREDIT_COUNT} left`,
    fraction: creditsRemaining / FREE_MONTHLY_CREDIT_COUNT,
    note: `Resets on ${formatDayAndMonth(creditsResetOn)}`,
  };
}

export function summariseItemCount(itemCount: number, itemLimit: number | null): Quota {
  if (itemLimit === null) return UNLIMITED;

  return {
    value: `${itemCount} of ${itemLimit} used`,
    fraction: Math.min(itemCount / itemLimit, 1),
    note: itemCount >= itemLimit ? "You can edit them all, but not add more" : undefined,
  };
}
