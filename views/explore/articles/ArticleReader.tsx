import type { ReactNode } from "react";
import { View, YStack } from "tamagui";

import { ArticleSource } from "./ArticleSource";

import type { Article } from "@/api/generated";
import { Notice } from "@/components/Notice";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { ArticleCarousel } from "@/components/articles/ArticleCarousel";
import { ArticleCover } from "@/components/articles/ArticleCover";
import { Markdown } from "@/components/articles/Markdown";
import { formatArticleFacts } from "@/components/articles/articleLabels";
import { GuideLinkSection } from "@/components/crystals/GuideLinkSection";
import { useLatestArticles } from "@/hooks/articles";
import { useCrystalsById } from "@/hooks/crystals";
import { formatDate } from "@/utils/dates";

export function ArticleReader({ article }: { article: Article }): ReactNode {
  const crystal = useCrystalsById().get(article.coverCrystalId);
  const { data: latestArticles = [] } = useLatestArticles();
  const otherArticles = latestArticles.filter(({ id }) => id !== article.id);

  return (
    <ScreenBody>
      <View aspectRatio={16 / 10} borderRadius="$card" overflow="hidden">
        <ArticleCover article={article} isZoomable />
      </View>
      <YStack gap={4} paddingTop={4}>
        <Text role="heading" variant="pageTitle">
          {article.title}
        </Text>
        <Text variant="small" secondary>
          {formatArticleFacts(article)} · {formatDate(article.publishedAt)}
        </Text>
      </YStack>
      {article.kind === "industry" && (
        <Notice
          fill="$accentSubtle"
          message={`Druzy's summary, in our own words.\nSource: ${article.sourceOrg}`}
        />
      )}
      <Markdown source={article.body} />
      <ArticleSource article={article} />
      {crystal && <GuideLinkSection crystal={crystal} />}
      {otherArticles.length > 0 && (
        <Section title="Keep reading">
          <ArticleCarousel articles={otherArticles} />
        </Section>
      )}
    </ScreenBody>
  );
}
