import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScreenBody } from "@/components/ScreenBody";
import { useContactSupport } from "@/hooks/useContactSupport";

export function SuspensionNotice(): ReactNode {
  const contactSupport = useContactSupport();

  return (
    <ScreenBody>
      <EmptyState
        icon="pause-circle-outline"
        title="You can't post right now"
        message="An editor has suspended your account from posting. Everything else still works. If this is a mistake, please tell us."
      >
        <Button
          label="Contact support"
          icon="mail-outline"
          onPress={() => contactSupport("My suspension from posting")}
        />
      </EmptyState>
    </ScreenBody>
  );
}
