import type { ReactElement, ReactNode } from "react";

import { ArticleRow } from "./ArticleRow";

import { PagedList } from "@/components/PagedList";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { type ArticleFilters, useArticles } from "@/hooks/articles";

const skeleton = (
  <Skeleton>
    {Array.from({ length: 4 }, (_, index) => (
      <SkeletonBlock key={index} height={108} borderRadius="$card" />
    ))}
  </Skeleton>
);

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
