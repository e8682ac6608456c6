import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { Article } from "@/api/generated";
import { Section } from "@/components/Section";
import { ArticleCarousel } from "@/components/articles/ArticleCarousel";

export function LatestArticles({ articles }: { articles: Article[] }): ReactNode {
  const navigation = useNavigation();
  if (articles.length === 0) return null;

  return (
    <Section
      title="Latest articles"
      link={{ label: "See all", onPress: () => navigation.navigate("Articles") }}
    >
      <ArticleCarousel articles={articles} />
    </Section>
  );
}
