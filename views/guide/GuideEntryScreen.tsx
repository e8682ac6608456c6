import type { ReactNode } from "react";

import { GuideEntry } from "./entry/GuideEntry";

import { Button } from "@/components/Button";
import { DetailSkeleton } from "@/components/DetailSkeleton";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useCrystals } from "@/hooks/crystals";

export function GuideEntryScreen({ navigation, route }: ScreenProps<"GuideEntry">): ReactNode {
  const crystal = useCrystals().data?.find(({ id }) => id === route.params.crystalId);
  if (crystal) return <GuideEntry key={crystal.id} crystal={crystal} />;

  return (
    <Screen>
      <StackHeader />
      <ScreenBody>
        <MissingEntry onBrowse={() => navigation.popTo("Tabs", { screen: "Guide" })} />
      </ScreenBody>
    </Screen>
  );
}

/** The entry may be newer than the saved guide, so it is not found only once a refresh succeeds. */
function MissingEntry({ onBrowse }: { onBrowse: () => void }): ReactNode {
  const { isFetching, error, refetch } = useCrystals({ refetchOnMount: "always" });
  if (isFetching) return <DetailSkeleton />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;

  return (
    <EmptyState
      icon="book-outline"
      title="This crystal isn't in the guide"
      message="Its entry may have been removed or merged with another."
    >
      <Button label="Browse the guide" onPress={onBrowse} />
    </EmptyState>
  );
}
