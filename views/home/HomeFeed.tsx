import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { DailyTip } from "./DailyTip";
import { HomeSkeleton } from "./HomeSkeleton";
import { HoroscopeTeaser } from "./HoroscopeTeaser";
import { LatestArticles } from "./LatestArticles";
import type { HomeContent } from "./useHomeContent";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { OfflineBanner } from "@/components/OfflineBanner";

/** Everything under the hero. Sections that loaded stay on screen when another one fails. */
export function HomeFeed({ content }: { content: HomeContent }): ReactNode {
  const navigation = useNavigation();
  const { tip, articles, horoscopes, isLoading, error, refetch } = content;

  if (isLoading) return <HomeSkeleton />;

  if (!error && !tip && articles.length === 0 && horoscopes.length === 0) {
    return (
      <EmptyState
        icon="newspaper-outline"
        title="Nothing to read yet"
        message="Tips, articles and horoscopes will appear here."
      >
        <Button
          label="Browse the guide"
          variant="neutral"
          onPress={() => navigation.navigate("Tabs", { screen: "Guide" })}
        />
      </EmptyState>
    );
  }

  return (
    <>
      {!error && <OfflineBanner detail="Here's what we saved." />}
      <YStack gap={4}>
        {tip && <DailyTip tip={tip} />}
        <LatestArticles articles={articles} />
        <HoroscopeTeaser horoscopes={horoscopes} />
      </YStack>
      {error && <ErrorState error={error} onRetry={refetch} />}
    </>
  );
}
