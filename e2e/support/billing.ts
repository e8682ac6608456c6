import { refreshPlan } from "@/api/generated";
import { client } from "@/api/generated/client.gen";

/** Pays at the dev server's fake store. The user's plan changes only at the next refresh. */
export async function payForPlan(session, plan) {
  const headers = { Authorization: `Bearer ${session.token}` };
  await client.put({ url: "/dev/subscription", headers, body: { plan } });
}

export async function subscribeToPlan(session, plan) {
  await payForPlan(session, plan);
  await refreshPlan({ auth: session.token });
}
