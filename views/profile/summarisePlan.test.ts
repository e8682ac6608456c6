import { summarisePlan } from "./summarisePlan";

import type { User } from "@/api/generated";
import { buildUser } from "@/dev/api/accounts";
import { PLAN_FIELDS } from "@/dev/api/billing";

function buildSubscriber(fields: Partial<User>) {
  return { ...buildUser(), ...PLAN_FIELDS.active, ...fields };
}

it("gives an active plan's renewal date", () => {
  const summary = summarisePlan(buildSubscriber({ planRenewsAt: "2028-01-09T12:00:00" }));

  expect(summary).toMatchObject({ title: "Yearly plan", description: "Renews on 9 January 2028." });
});

it("flags a plan whose payment is past due", () => {
  const summary = summarisePlan(buildSubscriber({ planStatus: "past_due" }));

  expect(summary).toMatchObject({ title: "Yearly plan", status: { label: "Payment due" } });
});

it.each(["canceled", "past_due"] as const)(
  "shows a limited user with planStatus=%s as free",
  (planStatus) => {
    const summary = summarisePlan(buildSubscriber({ planStatus, itemLimit: 25 }));

    expect(summary).toEqual({
      title: "Free plan",
      description: "Your yearly plan has ended. Every stone is still here.",
    });
  },
);
