import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { HorizontalList } from "@/components/HorizontalList";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { ARTICLE_CARD_COVER_HEIGHT, ARTICLE_CARD_WIDTH } from "@/components/articles/ArticleCard";
import { ARTICLE_CARD_GAP } from "@/components/articles/ArticleCarousel";

const sectionLabel = <SkeletonBlock width={120} marginTop={8} />;
const teaserCard = <SkeletonBlock height={92} borderRadius="$card" />;
const articleCard = (
  <YStack width={ARTICLE_CARD_WIDTH} gap={10}>
    <SkeletonBlock height={ARTICLE_CARD_COVER_HEIGHT} borderRadius="$control" />
    <SkeletonBlock width="90%" />
    <SkeletonBlock width="45%" />
  </YStack>
);

export function HomeSkeleton(): ReactNode {
  return (
    <Skeleton>
      {sectionLabel}
      {teaserCard}
      {sectionLabel}
      <HorizontalList gap={ARTICLE_CARD_GAP}>
        {articleCard}
        {articleCard}
      </HorizontalList>
      {sectionLabel}
      {teaserCard}
    </Skeleton>
  );
}
