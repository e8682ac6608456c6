import type { ReactNode } from "react";

import { TeaserCard } from "./TeaserCard";

import type { Article } from "@/api/generated";
import { IconCircle } from "@/components/IconCircle";
import { Section } from "@/components/Section";
import { getExcerpt } from "@/components/articles/markdownTokens";
import { useOpenArticle } from "@/hooks/articles";

export function DailyTip({ tip }: { tip: Article }): ReactNode {
  const openArticle = useOpenArticle();

  return (
    <Section title="Tip of the day">
      <TeaserCard
        icon={<IconCircle icon="bulb" fill="$warningBackground" />}
        title={tip.title}
        text={getExcerpt(tip.body)}
        onPress={() => openArticle(tip)}
      />
    </Section>
  );
}
