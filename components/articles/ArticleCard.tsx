import type { ReactNode } from "react";
import { View } from "tamagui";

import { Text } from "../Text";
import { Touchable } from "../Touchable";

import { ArticleCover } from "./ArticleCover";
import { formatArticleFacts } from "./articleLabels";

import type { Article } from "@/api/generated";
import { useOpenArticle } from "@/hooks/articles";

export const ARTICLE_CARD_WIDTH = 232;
export const ARTICLE_CARD_COVER_HEIGHT = 124;

export function ArticleCard({ article }: { article: Article }): ReactNode {
  const openArticle = useOpenArticle();
  const facts = formatArticleFacts(article);

  return (
    <Touchable
      aria-label={`${article.title}. ${facts}`}
      onPress={() => openArticle(article)}
      width={ARTICLE_CARD_WIDTH}
    >
      <View
        height={ARTICLE_CARD_COVER_HEIGHT}
        marginBottom={7}
        borderRadius="$control"
        overflow="hidden"
      >
        <ArticleCover article={article} />
      </View>
      <Text bold numberOfLines={3}>
        {article.title}
      </Text>
      <Text variant="small" secondary>
        {facts}
      </Text>
    </Touchable>
  );
}
