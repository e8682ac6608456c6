import * as Haptics from "expo-haptics";
import { type ReactNode, useState } from "react";

import { AnswerChips } from "./AnswerChips";
import { CandidateRanking } from "./CandidateRanking";
import { QuestionProgress } from "./QuestionProgress";
import { QuestionView } from "./QuestionView";
import { findNextQuestion, findObservation, upsertAnswer } from "./answers";

import type { Answer, Identification, PhysicalTest } from "@/api/generated";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { InlineError } from "@/components/InlineError";
import { ScreenBody } from "@/components/ScreenBody";
import { useReplaceAnswers } from "@/hooks/identifications";

interface QuestionnaireProps {
  identification: Identification;
  onDone: () => void;
}

export function Questionnaire({ identification, onDone }: QuestionnaireProps): ReactNode {
  const { id, candidates, questions, answers } = identification;
  const mutation = useReplaceAnswers(id);
  const [editedTest, setEditedTest] = useState<PhysicalTest | null>(null);
  const question =
    questions.find(({ test }) => test === editedTest) ?? findNextQuestion(identification);
  const shownAnswers = mutation.isPending ? mutation.variables : answers;

  function saveAnswers(newAnswers: Answer[]): void {
    if (mutation.isPending) return;
    void Haptics.selectionAsync();
    mutation.mutate(newAnswers, { onSuccess: () => setEditedTest(null) });
  }

  return (
    // The key scrolls each new question to its top.
    <ScreenBody
      key={question?.test}
      footer={
        <>
          <InlineError error={mutation.error} detail="Not saved. Tap your answer again." />
          {!mutation.error && <CandidateRanking candidates={candidates} />}
          <Button label="See result" onPress={onDone} />
        </>
      }
    >
      <QuestionProgress answerCount={answers.length} questionCount={questions.length} />
      {question ? (
        <QuestionView
          question={question}
          candidates={candidates}
          selectedObservation={findObservation(shownAnswers, question.test)}
          isSaving={mutation.isPending}
          onAnswer={(answer) => saveAnswers(upsertAnswer(answers, answer))}
        />
      ) : (
        <EmptyState
          icon="checkmark-done"
          title="That's every question"
          message="Your result now uses these answers. Tap one to change it."
        />
      )}
      <AnswerChips answers={answers} onEdit={setEditedTest} onClear={() => saveAnswers([])} />
    </ScreenBody>
  );
}
