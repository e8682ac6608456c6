import { useNavigation } from "@react-navigation/native";
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { z } from "zod";

import { type EditableResource, refreshQueries } from "@/api/editableResource";
import {
  type Article,
  type ArticleRequest,
  createArticle,
  deleteArticle,
  getArticle,
  getDailyTip,
  listArticles,
  type ListArticlesData,
  updateArticle,
} from "@/api/generated";
import { zArticle } from "@/api/generated/zod.gen";
import { defineOfflineQuery } from "@/api/offlineQuery";
import { CURSOR_PAGINATION, flattenPages } from "@/api/pagination";

const LATEST_ARTICLE_COUNT = 6;
const DETAIL_KEY = ["articles", "detail"];

export type ArticleFilters = Omit<NonNullable<ListArticlesData["query"]>, "cursor" | "pageSize">;

const latestArticlesQuery = defineOfflineQuery<Article[]>(
  "latestArticles",
  z.array(zArticle),
  async () => {
    const query = { excludeKind: "tip", pageSize: LATEST_ARTICLE_COUNT } as const;
    return (await listArticles({ query })).data.results;
  },
);

const dailyTipQuery = defineOfflineQuery<Article | null>(
  "dailyTip",
  zArticle.nullable(),
  async () => (await getDailyTip()).data.tip,
);

/** The newest few articles, without the tips. */
export function useLatestArticles(): UseQueryResult<Article[]> {
  return useQuery(latestArticlesQuery);
}

/** `data` is null when no tip has been published. */
export function useDailyTip(): UseQueryResult<Article | null> {
  return useQuery(dailyTipQuery);
}

export function useArticles(filters: ArticleFilters): UseInfiniteQueryResult<Article[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ["articles", "list", filters],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listArticles({ query: { ...filters, cursor }, signal })).data,
    select: flattenPages,
  });
}

export function useArticle(articleId: string): UseQueryResult<Article> {
  return useQuery({
    queryKey: [...DETAIL_KEY, articleId],
    queryFn: async () => (await getArticle({ path: { id: articleId } })).data,
  });
}

/** Returns a function that opens the reader on a list's copy of an article, so it works offline. */
export function useOpenArticle(): (article: Article) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return (article) => {
    // `updatedAt: 0` marks the copy as stale, so the reader still refreshes it.
    queryClient.setQueryData([...DETAIL_KEY, article.id], article, { updatedAt: 0 });
    navigation.navigate("Article", { articleId: article.id });
  };
}

export const articleResource: EditableResource<Article, ArticleRequest> = {
  createRow: createArticle,
  updateRow: updateArticle,
  deleteRow: deleteArticle,
  updateCache: (queryClient) =>
    refreshQueries(queryClient, [
      ["articles"],
      latestArticlesQuery.queryKey,
      dailyTipQuery.queryKey,
    ]),
};
