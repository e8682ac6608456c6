import Constants from "expo-constants";
import type { ReactNode } from "react";
import { RefreshControl } from "react-native";

import { AboutSection } from "./AboutSection";
import { AccountSection } from "./AccountSection";
import { ActivitySection } from "./ActivitySection";
import { PlanCard } from "./PlanCard";
import { ProfileSkeleton } from "./ProfileSkeleton";
import { ProfileSummary } from "./ProfileSummary";
import { SignOutButton } from "./SignOutButton";

import { ErrorState } from "@/components/ErrorState";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { StackHeader } from "@/components/StackHeader";
import { Text } from "@/components/Text";
import { useAccount } from "@/hooks/account";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

/** It uses no QueryView, so that support and sign-out stay available if the account fails to load. */
export function ProfileScreen(): ReactNode {
  const { data: user, error, refetch } = useAccount();
  const refreshProps = usePullToRefresh(refetch);

  return (
    <Screen>
      <StackHeader title="Profile" />
      <ScreenBody refreshControl={<RefreshControl {...refreshProps} />}>
        {user && (
          <>
            <OfflineBanner detail="Connect to make changes." />
            <ProfileSummary user={user} />
            <PlanCard user={user} />
            <ActivitySection user={user} />
            <AccountSection user={user} />
          </>
        )}
        {!user && (error ? <ErrorState error={error} onRetry={refetch} /> : <ProfileSkeleton />)}
        <AboutSection />
        <SignOutButton />
        <Text variant="small" secondary textAlign="center">
          Druzy {Constants.expoConfig?.version}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
