import type { ReactNode } from "react";
import { View, XStack } from "tamagui";

interface QuestionProgressProps {
  answerCount: number;
  questionCount: number;
}

export function QuestionProgress({ answerCount, questionCount }: QuestionProgressProps): ReactNode {
  return (
    <XStack
      accessible
      role="progressbar"
      aria-label={`${answerCount} of ${questionCount} answered`}
      gap={4}
      paddingVertical={4}
    >
      {Array.from({ length: questionCount }, (_, index) => (
        <View
          key={index}
          flex={1}
          height={4}
          borderRadius="$pill"
          backgroundColor={index < answerCount ? "$confidenceBar" : "$border"}
        />
      ))}
    </XStack>
  );
}
