import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FeatureRow, type FeatureRowProps } from "@/components/FeatureRow";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { StackHeader } from "@/components/StackHeader";
import { Text } from "@/components/Text";
import { useContactSupport } from "@/hooks/useContactSupport";
import { formatDate } from "@/utils/dates";

export interface LegalDocumentProps {
  title: string;
  updatedOn: string;
  keyPoints: FeatureRowProps[];
  sections: { heading: string; paragraphs: string[] }[];
}

export function LegalDocument({
  title,
  updatedOn,
  keyPoints,
  sections,
}: LegalDocumentProps): ReactNode {
  const contactSupport = useContactSupport();

  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenBody>
        <Card gap={12}>
          <Text role="heading" variant="sectionLabel">
            In short
          </Text>
          {keyPoints.map((point) => (
            <FeatureRow key={point.label} {...point} fill="$accentSubtle" />
          ))}
        </Card>
        {sections.map(({ heading, paragraphs }) => (
          <YStack key={heading} gap={8} marginTop={10}>
            <Text role="heading" variant="cardTitle">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </YStack>
        ))}
        <Button
          label="Ask us a question"
          icon="mail-outline"
          variant="neutral"
          marginTop={10}
          onPress={() => contactSupport(title)}
        />
        <Text variant="small" secondary textAlign="center">
          Last updated on {formatDate(updatedOn)}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
