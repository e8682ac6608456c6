import type { ReactElement, ReactNode } from "react";

import { ArticleRow } from "./ArticleRow";

import { CardListSkeleton } from "@/components/CardListSkeleton";
import { PagedList } from "@/components/PagedList";
import { type ArticleFilters, useArticles } from "@/hooks/articles";

const skeleton = <CardListSkeleton cardCount={4} cardHeight={108} />;

interface ArticleListProps {
  filters: ArticleFilters;
  emptyState: ReactElement;
  header?: ReactElement;
}

export function ArticleList({ filters, ...listProps }: ArticleListProps): ReactNode {
  const query = useArticles(filters);

  return (
    <PagedList
      // Other filters make another list, which starts at the top.
      key={JSON.stringify(filters)}
      {...listProps}
      query={query}
      renderRow={(article) => <ArticleRow article={article} />}
      skeleton={skeleton}
      gap={8}
    />
  );
}
