import { type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { ArticleList } from "./ArticleList";

import type { ArticleKind } from "@/api/generated";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StackHeader } from "@/components/StackHeader";
import type { ArticleFilters } from "@/hooks/articles";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

type KindFilter = ArticleKind | "all";

const KIND_OPTIONS: { value: KindFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "news", label: "News" },
  { value: "industry", label: "Industry" },
  { value: "tip", label: "Tips" },
];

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
  const [kind, setKind] = useState<KindFilter>("all");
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
        <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </YStack>
      <ArticleList filters={filters} emptyState={search === "" ? noArticles : noMatches} />
    </Screen>
  );
}
