import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { HazardWarnings } from "../HazardWarnings";

import { ObservationOption } from "./ObservationOption";
import { QUESTION_WORDING } from "./questionWording";

import type { Answer, Candidate, Observation, Question } from "@/api/generated";
import { Notice } from "@/components/Notice";
import { PageHeading } from "@/components/PageHeading";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface QuestionViewProps {
  question: Question;
  candidates: Candidate[];
  selectedObservation?: Observation;
  isSaving: boolean;
  onAnswer: (answer: Answer) => void;
}

export function QuestionView({
  question: { test, observations, canMarkStone },
  candidates,
  selectedObservation,
  isSaving,
  onAnswer,
}: QuestionViewProps): ReactNode {
  const { prompt, instruction } = QUESTION_WORDING[test];
  useAnnouncement(prompt);

  return (
    <>
      <PageHeading title={prompt} message={instruction} />
      {canMarkStone && (
        <>
          <Notice
            icon="alert-circle-outline"
            fill="$warningBackground"
            message="This test can mark your stone and make dust. Choose “Not sure” for a polished, borrowed or toxic piece."
          />
          <HazardWarnings candidates={candidates} />
        </>
      )}
      <YStack role="radiogroup" aria-label={prompt} gap={8}>
        {observations.map((observation) => (
          <ObservationOption
            key={observation}
            observation={observation}
            isSelected={observation === selectedObservation}
            isSaving={isSaving}
            onPress={() => onAnswer({ test, observation })}
          />
        ))}
      </YStack>
    </>
  );
}
