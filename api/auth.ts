import { noop } from "@tanstack/react-query";

import {
  deleteAccount,
  type MagicCodeRequest,
  type MagicSession,
  signIn,
  type SignInRequest,
  signOut,
  signUp,
  type SignUpRequest,
  verifyMagicCode,
} from "./generated";

import { type AccountSetupStep, endSession, getSessionToken, startSession } from "@/stores/session";

function getAccountSetupStep(session: MagicSession): AccountSetupStep | null {
  if (session.needsDisplayName) return "displayNameAndPassword";
  return session.needsPassword ? "password" : null;
}

export async function signUpWithPassword(body: SignUpRequest): Promise<void> {
  const { data: session } = await signUp({ body });
  startSession(session.token);
}

export async function signInWithPassword(body: SignInRequest): Promise<void> {
  const { data: session } = await signIn({ body });
  startSession(session.token);
}

export async function signInWithMagicCode(body: MagicCodeRequest): Promise<void> {
  const { data: session } = await verifyMagicCode({ body });
  startSession(session.token, getAccountSetupStep(session));
}

/** Signs out at once. Offline, the token cannot be revoked, but the device still forgets it. */
export function signOutOfDevice(): void {
  const token = getSessionToken() ?? undefined;
  endSession();
  signOut({ auth: token }).catch(noop);
}

export async function deleteAccountAndSignOut(): Promise<void> {
  await deleteAccount();
  endSession();
}
