import type { ReactNode } from "react";
import { View, YStack } from "tamagui";

import type { Article } from "@/api/generated";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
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
    <Touchable
      onPress={() => openArticle(article)}
      flexDirection="row"
      gap={12}
      padding={14}
      borderRadius="$card"
      backgroundColor="$surface"
    >
      <YStack flex={1} gap={3}>
        <Text variant="small" secondary>
          {ARTICLE_KIND_LABELS[article.kind]} · {formatShortDate(article.publishedAt)}
        </Text>
        <Text bold>{article.title}</Text>
        <Text variant="small" secondary numberOfLines={2}>
          {description}
        </Text>
      </YStack>
      <View width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius="$photo" overflow="hidden">
        <ArticleCover article={article} />
      </View>
    </Touchable>
  );
}
