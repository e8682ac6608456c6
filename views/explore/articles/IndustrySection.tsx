import type { ReactNode } from "react";
import { View } from "tamagui";

import { ArticleList } from "./ArticleList";

import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";

export function IndustrySection(): ReactNode {
  return (
    <ArticleList
      filters={{ kind: "industry" }}
      header={
        <View paddingTop={4} paddingBottom={12}>
          <Notice message="Druzy's summaries of what non-profits and experts have found. Each links to its source." />
        </View>
      }
      emptyState={
        <EmptyState
          specimen="malachite"
          title="No industry articles yet"
          message="Check back soon for summaries of where stones come from, and who digs them."
        />
      }
    />
  );
}
