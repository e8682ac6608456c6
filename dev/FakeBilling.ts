import { z } from "zod";

import { ApiError } from "@/api/ApiError";
import { checkHealth } from "@/api/generated";
import { client } from "@/api/generated/client.gen";
import { zPlan, zPlanStatus } from "@/api/generated/zod.gen";
import { PLAN_LABELS } from "@/constants/plans";
import type { Services } from "@/services/Services";
import type {
  Billing,
  BillingPlan,
  BillingPlans,
  Entitlement,
  PlanId,
  PurchaseResult,
} from "@/services/billing/Billing";

const PLANS: Record<PlanId, BillingPlan> = {
  yearly: { id: "yearly", price: 24.99, formattedPrice: "$24.99" },
  monthly: { id: "monthly", price: 3.99, formattedPrice: "$3.99" },
};

/** The route of server/dev/fake_store, which is outside the OpenAPI file. */
const SUBSCRIPTION_REQUEST = {
  url: "/dev/subscription",
  security: [{ scheme: "bearer", type: "http" }],
} as const;

const subscriptionSchema = z.object({ plan: zPlan, status: zPlanStatus });

/** A store that takes no money. The tester chooses how each purchase ends. */
export class FakeBilling implements Billing {
  constructor(private readonly showAlert: Services["showAlert"]) {}

  async getPlans(): Promise<BillingPlans> {
    // A real store needs a connection to list its prices.
    await checkHealth();
    return [PLANS.yearly, PLANS.monthly];
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    const choice = await this.askTester(
      "Test checkout",
      `${PLAN_LABELS[planId]} plan, ${PLANS[planId].formattedPrice}. No money is taken.`,
      ["Simulate error", "Simulate success"],
    );
    if (choice === null) return "cancelled";
    if (choice === "Simulate error") {
      throw new ApiError({ code: "purchase_failed", message: "The payment didn't go through." });
    }

    await client.put({ ...SUBSCRIPTION_REQUEST, body: { plan: planId } });
    return "paid";
  }

  restore(): Promise<Entitlement | null> {
    return this.currentEntitlement();
  }

  async currentEntitlement(): Promise<Entitlement | null> {
    const { data } = await client.get(SUBSCRIPTION_REQUEST);
    const { plan, status } = subscriptionSchema.parse(data);
    return plan === "free" || status === "canceled" ? null : { planId: plan };
  }

  async manageSubscription(): Promise<void> {
    const choice = await this.askTester(
      "Test store",
      "A release opens the store's subscriptions page here. A test plan ends at once.",
      ["End subscription"],
    );
    if (choice !== null) await client.delete(SUBSCRIPTION_REQUEST);
  }

  /** Resolves to null on Cancel. With Cancel, Android's alert has room for two `choices`. */
  private askTester<Choice extends string>(
    title: string,
    message: string,
    choices: Choice[],
  ): Promise<Choice | null> {
    return new Promise((resolve) => {
      this.showAlert(title, message, [
        { text: "Cancel", style: "cancel", onPress: () => resolve(null) },
        ...choices.map((choice) => ({ text: choice, onPress: () => resolve(choice) })),
      ]);
    });
  }
}
