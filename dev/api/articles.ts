import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";

export function buildArticle(fields?: Partial<Api.Article>): Api.Article {
  return {
    id: randomUUID(),
    title: "How a geode gets its sparkle",
    body: "It starts as a bubble in lava.",
    kind: "news",
    sourceOrg: "",
    sourceUrl: "",
    coverPhoto: null,
    coverUrl: null,
    coverCrystalId: null,
    readingMinutes: 2,
    isPublished: true,
    publishedAt: "2027-01-05T10:00:00Z",
    updatedAt: "2027-01-05T10:00:00Z",
    ...fields,
  };
}

export function createArticleRoutes({ articles }: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.ListArticlesData, Api.PaginatedArticleList>(
      "GET /articles",
      ({ query: { kind, excludeKind, search = "" } }) =>
        articles.getPage(
          (article) =>
            (kind === undefined || article.kind === kind) &&
            article.kind !== excludeKind &&
            article.title.includes(search),
        ),
    ),
    defineRoute<Api.GetDailyTipData, Api.DailyTip>("GET /articles/daily-tip", () => ({
      tip: articles.rows.find(({ kind }) => kind === "tip") ?? null,
    })),
    defineRoute<Api.GetArticleData, Api.Article>("GET /articles/{id}", ({ path }) =>
      articles.get(path.id),
    ),
  ];
}
