import type { ReactNode } from "react";

import { ArticleReader } from "./ArticleReader";

import { Button } from "@/components/Button";
import { DetailSkeleton } from "@/components/DetailSkeleton";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useArticle } from "@/hooks/articles";

export function ArticleScreen({ route, navigation }: ScreenProps<"Article">): ReactNode {
  const query = useArticle(route.params.articleId);

  const notFoundState = (
    <EmptyState
      icon="newspaper-outline"
      title="This article isn't available"
      message="It may have been removed."
    >
      <Button label="See all articles" onPress={() => navigation.popTo("Articles")} />
    </EmptyState>
  );

  return (
    <Screen>
      <StackHeader title={query.data?.kind === "tip" ? "Tip" : "Article"} />
      <QueryView query={query} skeleton={<DetailSkeleton />} notFoundState={notFoundState}>
        {(article) => <ArticleReader article={article} />}
      </QueryView>
    </Screen>
  );
}
