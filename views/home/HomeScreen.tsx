import { focusManager } from "@tanstack/react-query";
import { type ReactNode, useSyncExternalStore } from "react";
import { RefreshControl } from "react-native";

import { HomeFeed } from "./HomeFeed";
import { HomeHero } from "./HomeHero";
import { ProfileButton } from "./ProfileButton";
import { getGreeting } from "./greeting";
import { useHomeContent } from "./useHomeContent";

import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { TabHeader } from "@/components/TabHeader";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

export function HomeScreen(): ReactNode {
  // Home stays mounted for days, so the greeting is recomputed whenever the app resumes.
  const greeting = useSyncExternalStore(focusManager.subscribe, () => getGreeting(new Date()));
  const content = useHomeContent();
  const refreshProps = usePullToRefresh(content.refetch);

  return (
    <Screen>
      <TabHeader title={greeting}>
        <ProfileButton />
      </TabHeader>
      <ScreenBody refreshControl={<RefreshControl {...refreshProps} />}>
        <HomeHero />
        <HomeFeed content={content} />
      </ScreenBody>
    </Screen>
  );
}
