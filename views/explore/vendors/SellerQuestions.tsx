import type { ReactNode } from "react";
import { Share } from "react-native";
import { Circle, XStack } from "tamagui";

import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { showToast } from "@/stores/toast";

export function SellerQuestions({ questions }: { questions: string[] }): ReactNode {
  function shareQuestions(): void {
    Share.share({ message: questions.join("\n") }).catch(() =>
      showToast("We couldn't share the questions."),
    );
  }

  return (
    <Section title="Questions to ask" link={{ label: "Share", onPress: shareQuestions }}>
      <Card gap={12}>
        {questions.map((question, index) => (
          <XStack key={question} gap={10}>
            <Circle aria-hidden size={22} backgroundColor="$accentSubtle">
              <Text variant="small" bold allowFontScaling={false}>
                {index + 1}
              </Text>
            </Circle>
            <Text flex={1}>{question}</Text>
          </XStack>
        ))}
      </Card>
    </Section>
  );
}
