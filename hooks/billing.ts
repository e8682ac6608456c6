import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccountMutation } from "./account";

import { refreshPlan, type User } from "@/api/generated";
import { useServices } from "@/services/Services";
import type { BillingPlans, Entitlement, PlanId, PurchaseResult } from "@/services/billing/Billing";
import { useIsSignedIn } from "@/stores/session";

export type CheckoutRequest = { type: "purchase"; planId: PlanId } | { type: "restore" };
export type CheckoutResult = PurchaseResult | "nothingToRestore";

export function useBillingPlans(): UseQueryResult<BillingPlans> {
  const { billing } = useServices();
  return useQuery({ queryKey: ["billing", "plans"], queryFn: () => billing.getPlans() });
}

export function useEntitlement(): UseQueryResult<Entitlement | null> {
  const { billing } = useServices();

  return useQuery({
    queryKey: ["billing", "entitlement"],
    queryFn: () => billing.currentEntitlement(),
    enabled: useIsSignedIn(),
    // A subscription changes outside the app, so no answer outlives the screen that asked.
    gcTime: 0,
  });
}

/** Buys or restores a plan at the store. `onPaid` runs even if the screen has closed. */
export function useCheckout(
  onPaid: () => void,
): UseMutationResult<CheckoutResult, Error, CheckoutRequest> {
  const { billing } = useServices();

  return useMutation({
    mutationFn: async (request): Promise<CheckoutResult> => {
      if (request.type === "purchase") return billing.purchase(request.planId);
      return (await billing.restore()) ? "paid" : "nothingToRestore";
    },
    onSuccess: (result) => {
      if (result === "paid") onPaid();
    },
  });
}

/** Has the server read the user's plan from the store. */
export function useRefreshPlan(): UseMutationResult<User, Error, void> {
  return useAccountMutation(() => refreshPlan());
}

/** Opens the store's subscription page, and refreshes the plan when the user returns. */
export function useManageSubscription(): UseMutationResult<User, Error, void> {
  const { billing } = useServices();

  return useAccountMutation(async () => {
    await billing.manageSubscription();
    return refreshPlan();
  });
}
