import type { Plan } from "@/api/generated";

export type PlanId = Exclude<Plan, "free">;

export interface BillingPlan {
  id: PlanId;
  /** In the store's currency. It is only compared, never shown. */
  price: number;
  /** The price as the store writes it for the user's region, such as "$3.99". */
  formattedPrice: string;
}

/** At least one plan, with the one to preselect first. */
export type BillingPlans = [BillingPlan, ...BillingPlan[]];

/** A subscription that the store holds as paid. It lifts no limit until the server confirms it. */
export interface Entitlement {
  planId: PlanId;
}

export type PurchaseResult = "paid" | "cancelled";

/** The app store. A method that fails rejects with an ApiError. */
export interface Billing {
  getPlans: () => Promise<BillingPlans>;
  /** Opens the store's checkout, and resolves when the user leaves it. */
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** Fetches earlier purchases, for which the store may ask the user to sign in. */
  restore: () => Promise<Entitlement | null>;
  /** Reads the subscription that the device already knows of, with no prompt. */
  currentEntitlement: () => Promise<Entitlement | null>;
  /** Opens the store's page for changing or cancelling, and resolves when the user returns. */
  manageSubscription: () => Promise<void>;
}
