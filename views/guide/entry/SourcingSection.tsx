import type { ReactNode } from "react";
import { YStack } from "tamagui";

import type { Crystal } from "@/api/generated";
import { BulletList } from "@/components/BulletList";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { openWebPage } from "@/services/openWebPage";

const SELLER_QUESTIONS = [
  "Where exactly is it from, and how do you know?",
  "Who cut and polished it, and was it worked wet to keep the dust down?",
  "Has it been dyed, heated or coated?",
];

export function SourcingSection({ crystal }: { crystal: Crystal }): ReactNode {
  return (
    <Section title="Ethical sourcing">
      <Card gap={12}>
        {crystal.origins.length > 0 && (
          <YStack gap={2}>
            <Text variant="small" secondary>
              {crystal.isManMade ? "Commonly made in" : "Common origins"}
            </Text>
            <Text bold>{crystal.origins.join(", ")}</Text>
          </YStack>
        )}
        {crystal.ethicalNotes === "" ? <BuyingAdvice /> : <KnownConcerns crystal={crystal} />}
      </Card>
    </Section>
  );
}

function KnownConcerns({ crystal }: { crystal: Crystal }): ReactNode {
  return (
    <YStack gap={2}>
      <Text variant="small" secondary>
        Known concerns
      </Text>
      <Text>{crystal.ethicalNotes}</Text>
      {crystal.ethicalSources.map(({ title, url }) => (
        <TextLink
          key={url}
          label={title}
          icon="open-outline"
          justifyContent="space-between"
          gap={12}
          onPress={() => openWebPage(url)}
        />
      ))}
    </YStack>
  );
}

function BuyingAdvice(): ReactNode {
  return (
    <>
      <Text>
        We know of no reports about this stone in particular. That is no guarantee, as few stones
        can be traced to their source.
      </Text>
      <BulletList title="Ask the seller" items={SELLER_QUESTIONS} />
    </>
  );
}
