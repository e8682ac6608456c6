import type { ReactNode } from "react";

import { GuidelineList } from "./guidelines/GuidelineList";

import { MenuRow } from "@/components/MenuRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { StackHeader } from "@/components/StackHeader";
import { useContactSupport } from "@/hooks/useContactSupport";
import { useServices } from "@/services/Services";

export function CommunityGuidelinesScreen(): ReactNode {
  const { supportEmail } = useServices();
  const contactSupport = useContactSupport();

  return (
    <Screen>
      <StackHeader title="Community guidelines" />
      <ScreenBody>
        <GuidelineList title="A kind place for stones" />
        <RowGroup>
          <MenuRow
            icon="mail-outline"
            label="Contact support"
            description={supportEmail}
            onPress={() => contactSupport("Druzy community")}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
