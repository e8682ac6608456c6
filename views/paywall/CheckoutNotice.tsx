import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import type { CheckoutResult } from "@/hooks/billing";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const MESSAGES: Partial<Record<CheckoutResult, string>> = {
  cancelled: "Checkout cancelled. You haven't been charged.",
  nothingToRestore: "We found no subscription to restore.",
};

/** Says how a checkout ended when it neither failed nor was paid. */
export function CheckoutNotice({ result }: { result: CheckoutResult | undefined }): ReactNode {
  const message = result && MESSAGES[result];
  useAnnouncement(message);

  return message ? <Notice fill="$warningBackground" message={message} /> : null;
}
