import type { ReactNode } from "react";

import { HorizontalList } from "../HorizontalList";

import { ArticleCard } from "./ArticleCard";

import type { Article } from "@/api/generated";

export const ARTICLE_CARD_GAP = 10;

export function ArticleCarousel({ articles }: { articles: Article[] }): ReactNode {
  return (
    <HorizontalList gap={ARTICLE_CARD_GAP}>
      {articles.map((article) => (
        <ArticleCard key={article.id} article={article} />
      ))}
    </HorizontalList>
  );
}
