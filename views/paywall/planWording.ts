import type { BillingPlan, PlanId } from "@/services/billing/Billing";

const MONTHS_PER_YEAR = 12;

export const BILLING_PERIODS: Record<PlanId, string> = { monthly: "month", yearly: "year" };

/** Returns "Save 47%", rounded down, or undefined unless a year costs less than twelve months. */
export function formatYearlySaving(plans: BillingPlan[]): string | undefined {
  const monthlyPlan = plans.find(({ id }) => id === "monthly");
  const yearlyPlan = plans.find(({ id }) => id === "yearly");
  if (!monthlyPlan || !yearlyPlan) return undefined;

  const fullPrice = monthlyPlan.price * MONTHS_PER_YEAR;
  const savingPercent = Math.floor((100 * (fullPrice - yearlyPlan.price)) / fullPrice);
  return savingPercent > 0 ? `Save ${savingPercent}%` : undefined;
}
