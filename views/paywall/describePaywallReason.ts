import type { User } from "@/api/generated";
import { FREE_ITEM_LIMIT, FREE_MONTHLY_CREDIT_COUNT } from "@/constants/plans";
import type { RootStackParamList } from "@/constants/routes";
import { formatDayAndMonth } from "@/utils/dates";

type PaywallReason = NonNullable<RootStackParamList["Paywall"]>["reason"];

export function describePaywallReason(reason: PaywallReason, user: User | undefined): string {
  if (reason === "credits" && user) {
    const resetDate = formatDayAndMonth(user.creditsResetOn);
    return `Your ${FREE_MONTHLY_CREDIT_COUNT} free identifications return on ${resetDate}.`;
  }
  if (reason === "collection") {
    return `A free collection holds ${FREE_ITEM_LIMIT} stones, and yours is full.`;
  }
  return "Druzy is free. A plan lifts its two limits.";
}
