import type { ReactNode } from "react";

import { GuidelineList } from "../guidelines/GuidelineList";

import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { ScreenBody } from "@/components/ScreenBody";
import { useUpdateAccount } from "@/hooks/account";

export function GuidelinesAgreement(): ReactNode {
  const { mutate: updateAccount, isPending, error } = useUpdateAccount();

  return (
    <ScreenBody
      footer={
        <>
          <InlineError error={error} />
          <Button
            label="Agree and continue"
            isLoading={isPending}
            onPress={() => updateAccount({ hasAcceptedGuidelines: true })}
          />
        </>
      }
    >
      <GuidelineList title="Before your first post" />
    </ScreenBody>
  );
}
