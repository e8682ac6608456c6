import type { ReactNode } from "react";
import { YStack } from "tamagui";

import type { Article } from "@/api/generated";
import { Text } from "@/components/Text";
import { Thumbnail } from "@/components/Thumbnail";
import { TouchableCard } from "@/components/TouchableCard";
import { ArticleCover } from "@/components/articles/ArticleCover";
import { ARTICLE_KIND_LABELS } from "@/components/articles/articleLabels";
import { getExcerpt } from "@/components/articles/markdownTokens";
import { useOpenArticle } from "@/hooks/articles";
import { formatShortDate } from "@/utils/dates";

const THUMBNAIL_SIZE = 84;

export function ArticleRow({ article }: { article: Article }): ReactNode {
  const openArticle = useOpenArticle();
  const description =
    article.kind === "industry" ? `Source: ${article.sourceOrg}` : getExcerpt(article.body);

  return (
    <TouchableCard onPress={() => openArticle(article)}>
      <YStack flex={1} gap={3}>
        <Text variant="small" secondary>
          {ARTICLE_KIND_LABELS[article.kind]} · {formatShortDate(article.publishedAt)}
        </Text>
        <Text bold>{article.title}</Text>
        <Text variant="small" secondary numberOfLines={2}>
          {description}
        </Text>
      </YStack>
      <Thumbnail size={THUMBNAIL_SIZE}>
        <ArticleCover article={article} />
      </Thumbnail>
    </TouchableCard>
  );
}
