import { formatYearlySaving } from "./planWording";

import type { PlanId } from "@/services/billing/Billing";

function buildPlan(id: PlanId, price: number) {
  return { id, price, formattedPrice: `$${price}` };
}

it("rounds the saving down", () => {
  const plans = [buildPlan("monthly", 3.99), buildPlan("yearly", 24.99)];

  expect(formatYearlySaving(plans)).toBe("Save 47%");
});

it("claims no saving when a year costs twelve months", () => {
  expect(formatYearlySaving([buildPlan("monthly", 4), buildPlan("yearly", 48)])).toBeUndefined();
});

it("claims no saving without a monthly plan", () => {
  expect(formatYearlySaving([buildPlan("yearly", 24.99)])).toBeUndefined();
});
