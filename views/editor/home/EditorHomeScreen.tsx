import type { ReactNode } from "react";
import { RefreshControl } from "react-native";

import { AttentionSection } from "./AttentionSection";
import { ContentSection } from "./ContentSection";
import { IdentificationSections } from "./IdentificationSections";
import { useEditorOverview } from "./useEditorOverview";

import { CardListSkeleton } from "@/components/CardListSkeleton";
import { ErrorState } from "@/components/ErrorState";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { StackHeader } from "@/components/StackHeader";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

const attentionSkeleton = <CardListSkeleton hasHeading cardCount={2} cardHeight={64} />;

/** The content menu stays usable while the overview is loading or has failed. */
export function EditorHomeScreen(): ReactNode {
  const { data: overview, error, refetch } = useEditorOverview();
  const refreshProps = usePullToRefresh(refetch);
  const fallbackContent = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    attentionSkeleton
  );

  return (
    <Screen>
      <StackHeader title="Editor" />
      <ScreenBody refreshControl={<RefreshControl {...refreshProps} />}>
        {overview && <OfflineBanner detail="Editing needs a connection." />}
        {overview ? <AttentionSection overview={overview} /> : fallbackContent}
        <ContentSection />
        {overview && <IdentificationSections statistics={overview.statistics} />}
      </ScreenBody>
    </Screen>
  );
}
