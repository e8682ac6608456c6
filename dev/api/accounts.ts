import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";

export const FAKE_TOKEN = "fake-token";

export function buildUser(): Api.User {
  return {
    id: randomUUID(),
    email: "mara@example.com",
    displayName: "Mara",
    role: "collector",
    hasPassword: true,
    hasAcceptedGuidelines: true,
    isSuspended: false,
    plan: "free",
    planStatus: "none",
    planRenewsAt: null,
    creditsUsed: 0,
    creditsPeriodStart: "2027-01-01",
    creditsRemaining: 3,
    creditsResetOn: "2027-02-01",
    itemLimit: 25,
    createdAt: "2027-01-01T12:00:00Z",
  };
}

export function createAccountRoutes({ user }: FakeApi): FakeRoute[] {
  const session = { token: FAKE_TOKEN, user };

  return [
    defineRoute<Api.CheckHealthData, void>("GET /health", () => {}),
    defineRoute<Api.SignUpData, Api.Session>("POST /auth/signup", ({ body }) => {
      Object.assign(user, { email: body.email, displayName: body.displayName });
      return session;
    }),
    defineRoute<Api.SignInData, Api.Session>("POST /auth/signin", () => session),
    defineRoute<Api.SendMagicCodeData, void>("POST /auth/magic", () => {}),
    defineRoute<Api.VerifyMagicCodeData, Api.MagicSession>(
      "POST /auth/magic/verify",
      ({ body }) => ({
        ...session,
        needsDisplayName: body.email !== user.email,
        needsPassword: !user.hasPassword,
      }),
    ),
    defineRoute<Api.SignOutData, void>("POST /auth/signout", () => {}),
    defineRoute<Api.GetAccountData, Api.User>("GET /account", () => user),
    defineRoute<Api.UpdateAccountData, Api.User>("PATCH /account", ({ body }) =>
      Object.assign(user, body),
    ),
    defineRoute<Api.DeleteAccountData, void>("DELETE /account", () => {}),
    defineRoute<Api.SetPasswordData, Api.User>("PUT /account/password", () =>
      Object.assign(user, { hasPassword: true }),
    ),
  ];
}
