import { describePaywallReason } from "./describePaywallReason";

import { buildUser } from "@/dev/api/accounts";

it.each([
  ["credits", "Your 3 free identifications return on 1\u00A0March."],
  ["collection", "A free collection holds 25 stones, and yours is full."],
  [undefined, "Druzy is free. A plan lifts its two limits."],
] as const)("describes reason=%s", (reason, expectedMessage) => {
  const user = { ...buildUser(), creditsResetOn: "2027-03-01" };

  expect(describePaywallReason(reason, user)).toBe(expectedMessage);
});
