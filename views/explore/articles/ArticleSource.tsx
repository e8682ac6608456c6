import type { ReactNode } from "react";

import type { Article } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { openWebPage } from "@/services/openWebPage";

/** Renders nothing for an article without a source. */
export function ArticleSource({ article }: { article: Article }): ReactNode {
  const { sourceOrg, sourceUrl } = article;
  if (sourceOrg === "" && sourceUrl === "") return null;

  return (
    <Section title="Source">
      <Card gap={12}>
        {sourceOrg !== "" && <Text bold>{sourceOrg}</Text>}
        {sourceUrl !== "" && (
          <Button
            label="Read the original"
            icon="open-outline"
            variant="secondary"
            onPress={() => openWebPage(sourceUrl)}
          />
        )}
      </Card>
    </Section>
  );
}
