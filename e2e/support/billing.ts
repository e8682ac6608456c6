import { refreshPlan } from "@/api/generated";
import { client } from "@/api/generated/client.gen";

/** Buys from the dev server's fake store, whose route is outside the generated client. */
export async function subscribeToPlan(session, plan) {
  const headers = { Authorization: `Bearer ${session.token}` };
  await client.put({ url: "/dev/subscription", headers, body: { plan } });
  await refreshPlan({ auth: session.token });
}
