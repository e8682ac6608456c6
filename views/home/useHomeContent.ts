import { useQueryClient } from "@tanstack/react-query";

import type { Article, Horoscope } from "@/api/generated";
import { accountQuery } from "@/hooks/account";
import { useDailyTip, useLatestArticles } from "@/hooks/articles";
import { guideQuery } from "@/hooks/crystals";
import { useLatestHoroscopes } from "@/hooks/horoscopes";
import type { Refetch } from "@/hooks/usePullToRefresh";

export interface HomeContent {
  tip: Article | null;
  articles: Article[];
  horoscopes: Horoscope[];
  /** True until every section has an answer, so that they do not push each other down. */
  isLoading: boolean;
  /** The failure of a section that has no stored copy to show. */
  error: Error | null;
  /** Also refreshes the credit badge, and the guide that the covers come from. */
  refetch: Refetch;
}

export function useHomeContent(): HomeContent {
  const queryClient = useQueryClient();
  const tipQuery = useDailyTip();
  const articlesQuery = useLatestArticles();
  const horoscopesQuery = useLatestHoroscopes();
  const queries = [tipQuery, articlesQuery, horoscopesQuery];

  return {
    tip: tipQuery.data ?? null,
    articles: articlesQuery.data ?? [],
    horoscopes: horoscopesQuery.data ?? [],
    isLoading: queries.some((query) => query.isPending),
    error: queries.find((query) => query.isLoadingError)?.error ?? null,
    refetch: () => {
      void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
      void queryClient.invalidateQueries({ queryKey: guideQuery.queryKey });
      return Promise.all(queries.map((query) => query.refetch()));
    },
  };
}
