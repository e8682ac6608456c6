import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { GUIDELINES } from "./guidelines";

import { Card } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { PageHeading } from "@/components/PageHeading";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";

export function GuidelineList({ title }: { title: string }): ReactNode {
  return (
    <>
      <PageHeading
        title={title}
        message="A few guidelines keep Druzy welcoming for every collector."
      />
      <Card gap={16}>
        {GUIDELINES.map((guideline) => (
          <XStack key={guideline.title} gap={12}>
            <IconCircle icon={guideline.icon} fill={guideline.fill} />
            <YStack flex={1}>
              <Text bold>{guideline.title}</Text>
              <Text variant="small" secondary>
                {guideline.text}
              </Text>
            </YStack>
          </XStack>
        ))}
      </Card>
      <Section title="If a post breaks them">
        <Text variant="small" secondary>
          Report it, or block its author, from the menu on the post. Three reports hide a post until
          an editor has reviewed it. Editors can remove posts and suspend their authors.
        </Text>
      </Section>
    </>
  );
}
