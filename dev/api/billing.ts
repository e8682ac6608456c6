import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { defineRoute, type FakeRoute, NotFoundError } from "./route";

import type * as Api from "@/api/generated";
import type { PlanId } from "@/services/billing/Billing";

interface Subscription {
  id: string;
  plan: PlanId;
  status: "active" | "canceled";
}

interface SubscriptionData {
  url: "/dev/subscription";
  body: Pick<Subscription, "plan">;
}

const NO_SUBSCRIPTION = { plan: "free", status: "none" } as const;

/** What the server reports of a user whose subscription has each status. */
export const PLAN_FIELDS = {
  active: {
    plan: "yearly",
    planStatus: "active",
    planRenewsAt: "2028-01-09T12:00:00Z",
    creditsRemaining: null,
    itemLimit: null,
  },
  canceled: { plan: "yearly", planStatus: "canceled", creditsRemaining: 3, itemLimit: 25 },
} satisfies Record<Subscription["status"], Partial<Api.User>>;

export function buildSubscription(fields?: Partial<Subscription>): Subscription {
  return { id: randomUUID(), plan: "yearly", status: "active", ...fields };
}

export function createBillingRoutes({ user, subscriptions }: FakeApi): FakeRoute[] {
  function getSubscription(): Subscription {
    const [subscription] = subscriptions.rows;
    if (!subscription) throw new NotFoundError();
    return subscription;
  }

  return [
    defineRoute<SubscriptionData, Subscription | typeof NO_SUBSCRIPTION>(
      "GET /dev/subscription",
      () => subscriptions.rows[0] ?? NO_SUBSCRIPTION,
    ),
    defineRoute<SubscriptionData, Subscription>("PUT /dev/subscription", ({ body }) =>
      subscriptions.add(body),
    ),
    defineRoute<SubscriptionData, void>("DELETE /dev/subscription", () => {
      subscriptions.update(getSubscription().id, { status: "canceled" });
    }),
    defineRoute<Api.RefreshPlanData, Api.User>("POST /plan/refresh", () => {
      const [subscription] = subscriptions.rows;
      if (!subscription) return user;
      return Object.assign(user, PLAN_FIELDS[subscription.status], { plan: subscription.plan });
    }),
  ];
}
