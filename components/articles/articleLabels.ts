import type { Article, ArticleKind } from "@/api/generated";

export const ARTICLE_KIND_LABELS: Record<ArticleKind, string> = {
  news: "News",
  industry: "Industry",
  tip: "Tip",
};

/** Formats "Industry · 4 min". A tip is too short to have a reading time. */
export function formatArticleFacts({ kind, readingMinutes }: Article): string {
  const label = ARTICLE_KIND_LABELS[kind];
  return kind === "tip" ? label : `${label} · ${readingMinutes} min`;
}
