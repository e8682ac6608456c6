import type { Article, ArticleKind } from "@/api/generated";
import { buildSelectOptions } from "@/utils/buildSelectOptions";

export const ARTICLE_KIND_LABELS: Record<ArticleKind, string> = {
  news: "News",
  industry: "Industry",
  tip: "Tip",
};

export const ARTICLE_FILTER_OPTIONS = buildSelectOptions({
  all: "All",
  ...ARTICLE_KIND_LABELS,
  tip: "Tips",
});

/** Formats "Industry · 4 min". A tip is too short to have a reading time. */
export function formatArticleFacts({ kind, readingMinutes }: Article): string {
  const label = ARTICLE_KIND_LABELS[kind];
  return kind === "tip" ? label : `${label} · ${readingMinutes} min`;
}
