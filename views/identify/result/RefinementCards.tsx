import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { findNextQuestion } from "../narrowDown/answers";
import { QUESTION_WORDING } from "../narrowDown/questionWording";

import { RefinementCard } from "./RefinementCard";

import type { Identification } from "@/api/generated";
import { formatCount } from "@/utils/formatCount";

/** The free ways to improve a result. */
export function RefinementCards({ identification }: { identification: Identification }): ReactNode {
  const navigation = useNavigation();
  const { id: identificationId, questions, answers, remainingAngleCount } = identification;
  const nextQuestion = findNextQuestion(identification);

  return (
    <YStack gap={8}>
      {questions.length > 0 && (
        <RefinementCard
          icon="flask"
          title="Narrow it down"
          description={
            nextQuestion && answers.length === 0
              ? `${QUESTION_WORDING[nextQuestion.test].prompt} Uses no credit.`
              : `${formatCount(answers.length, "answer")} given. Uses no credit.`
          }
          onPress={() => navigation.navigate("NarrowDown", { identificationId })}
        />
      )}
      {remainingAngleCount > 0 && (
        <RefinementCard
          icon="camera-reverse"
          title="Add another angle"
          description={`Up to ${formatCount(remainingAngleCount, "more photo")}. Uses no credit.`}
          onPress={() => navigation.navigate("AddAngle", { identificationId })}
        />
      )}
    </YStack>
  );
}
