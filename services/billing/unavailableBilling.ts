import type { Billing } from "./Billing";
import { openStoreSubscriptions } from "./openStoreSubscriptions";

import { ApiError } from "@/api/ApiError";

async function rejectAsUnavailable(): Promise<never> {
  throw new ApiError({
    code: "billing_unavailable",
    message: "Subscriptions aren't available right now.",
  });
}

/** The release's Billing until a store integration replaces it. It grants nothing. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: rejectAsUnavailable,
  manageSubscription: openStoreSubscriptions,
};
