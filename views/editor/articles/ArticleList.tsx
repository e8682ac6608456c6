import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "tamagui";

import { CONTENT_ROW_GAP, ContentRow } from "../lists/ContentRow";
import { EmptyList } from "../lists/EmptyList";

import type { ArticleKind } from "@/api/generated";
import { PagedList } from "@/components/PagedList";
import { SegmentedControl } from "@/components/SegmentedControl";
import { ArticleCover } from "@/components/articles/ArticleCover";
import { ARTICLE_FILTER_OPTIONS, ARTICLE_KIND_LABELS } from "@/components/articles/articleLabels";
import { useArticles } from "@/hooks/articles";
import { formatShortDate } from "@/utils/dates";

const SCHEDULED_STATUS = { label: "Scheduled", icon: "calendar-outline" } as const;
const PLURAL_NOUNS: Record<ArticleKind | "all", string> = {
  all: "articles",
  news: "news articles",
  industry: "industry articles",
  tip: "tips",
};

export function ArticleList({ search }: { search: string | undefined }): ReactNode {
  const navigation = useNavigation();
  const [scope, setScope] = useState<ArticleKind | "all">("all");
  const kind = scope === "all" ? undefined : scope;
  const query = useArticles({ search, kind, includeScheduled: true });

  return (
    <>
      <View paddingHorizontal="$screen" paddingBottom={8}>
        <SegmentedControl options={ARTICLE_FILTER_OPTIONS} value={scope} onChange={setScope} />
      </View>
      <PagedList
        // New criteria start at the top.
        key={`${scope}:${search}`}
        query={query}
        gap={CONTENT_ROW_GAP}
        emptyState={<EmptyList pluralNoun={PLURAL_NOUNS[scope]} search={search} />}
        renderRow={(article) => (
          <ContentRow
            title={article.title}
            description={`${ARTICLE_KIND_LABELS[article.kind]} · ${formatShortDate(article.publishedAt)}`}
            thumbnail={<ArticleCover article={article} />}
            status={article.isPublished ? undefined : SCHEDULED_STATUS}
            onPress={() => navigation.navigate("EditorArticleForm", { articleId: article.id })}
          />
        )}
      />
    </>
  );
}
