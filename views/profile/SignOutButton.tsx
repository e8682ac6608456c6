import type { ReactNode } from "react";

import { signOutOfDevice } from "@/api/auth";
import { Button } from "@/components/Button";
import { useConfirmation } from "@/hooks/useConfirmation";

export function SignOutButton(): ReactNode {
  const requestConfirmation = useConfirmation();

  function confirmSignOut(): void {
    requestConfirmation({
      title: "Sign out?",
      message: "Your collection leaves this phone, and comes back when you next sign in.",
      confirmLabel: "Sign out",
      onConfirm: signOutOfDevice,
    });
  }

  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      variant="neutral"
      marginTop={8}
      onPress={confirmSignOut}
    />
  );
}
