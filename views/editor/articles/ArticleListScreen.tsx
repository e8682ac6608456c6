import type { ReactNode } from "react";

import { ContentListScreen } from "../lists/ContentListScreen";

import { ArticleList } from "./ArticleList";

import type { ScreenProps } from "@/constants/routes";

export function ArticleListScreen({ navigation }: ScreenProps<"EditorArticles">): ReactNode {
  return (
    <ContentListScreen
      title="Articles"
      searchPlaceholder="Search articles and tips"
      addAction={{
        label: "New article",
        onPress: () => navigation.navigate("EditorArticleForm", {}),
      }}
    >
      {(search) => <ArticleList search={search} />}
    </ContentListScreen>
  );
}
