import type { ReactNode } from "react";

import { HomeHero } from "./HomeHero";
import { ProfileButton } from "./ProfileButton";
import { getGreeting } from "./greeting";

import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { TabHeader } from "@/components/TabHeader";

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title={getGreeting(new Date())}>
        <ProfileButton />
      </TabHeader>
      <ScreenBody>
        <HomeHero />
      </ScreenBody>
    </Screen>
  );
}
