import type { User } from "@/api/generated";
import type { BadgeProps } from "@/components/Badge";
import { APP_STORE, PLAN_LABELS } from "@/constants/plans";
import { formatDate } from "@/utils/dates";
import { hasUnlimitedPlan } from "@/utils/hasUnlimitedPlan";

interface PlanSummary {
  title: string;
  status?: BadgeProps;
  description?: string;
}

export function summarisePlan(user: User): PlanSummary {
  const title = `${PLAN_LABELS[hasUnlimitedPlan(user) ? user.plan : "free"]} plan`;

  if (user.plan === "free") return { title };

  if (!hasUnlimitedPlan(user)) {
    return { title, description: `Your ${user.plan} plan has ended. Every stone is still here.` };
  }
  if (user.planStatus === "past_due") {
    return {
      title,
      status: { label: "Payment due", icon: "alert-circle", colour: "$dangerText" },
      description: `Your last payment failed. Update your details in ${APP_STORE.name} to keep your plan.`,
    };
  }
  return {
    title,
    status: { label: "Active", icon: "checkmark-circle" },
    description: user.planRenewsAt ? `Renews on ${formatDate(user.planRenewsAt)}.` : undefined,
  };
}
