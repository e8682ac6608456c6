import { type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { ArticleList } from "./ArticleList";

import type { ArticleKind } from "@/api/generated";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StackHeader } from "@/components/StackHeader";
import { ARTICLE_FILTER_OPTIONS } from "@/components/articles/articleLabels";
import type { ArticleFilters } from "@/hooks/articles";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

const noArticles = (
  <EmptyState specimen="agate" title="Nothing to read yet" message="Check back soon." />
);
const noMatches = (
  <EmptyState
    icon="search"
    title="Nothing matches that search"
    message="Try the name of a stone, or fewer words."
  />
);

export function ArticlesScreen(): ReactNode {
  const [kind, setKind] = useState<ArticleKind | "all">("all");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const filters: ArticleFilters = { search, kind: kind === "all" ? undefined : kind };

  return (
    <Screen>
      <StackHeader title="Articles" />
      <YStack gap={8} paddingHorizontal="$screen" paddingBottom={12}>
        <SearchField
          value={searchText}
          placeholder="Search articles and tips"
          onChangeText={setSearchText}
        />
        <SegmentedControl options={ARTICLE_FILTER_OPTIONS} value={kind} onChange={setKind} />
      </YStack>
      <ArticleList filters={filters} emptyState={search === "" ? noArticles : noMatches} />
    </Screen>
  );
}
