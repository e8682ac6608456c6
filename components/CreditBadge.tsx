import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "./Badge";

import { useAccount } from "@/hooks/account";
import { formatCount } from "@/utils/formatCount";

/** Renders nothing for a guest. */
export function CreditBadge({
  fill = "$confidenceBackground",
}: Pick<BadgeProps, "fill">): ReactNode {
  const { data: user } = useAccount();
  if (!user) return null;

  const label =
    user.creditsRemaining === null
      ? "Unlimited identifications"
      : `${formatCount(user.creditsRemaining, "identification")} left`;

  return <Badge icon="sparkles" label={label} fill={fill} colour="$confidenceText" />;
}
