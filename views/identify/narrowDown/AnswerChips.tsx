import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { OBSERVATION_WORDING, QUESTION_WORDING } from "./questionWording";

import type { Answer, PhysicalTest } from "@/api/generated";
import { Chip } from "@/components/Chip";
import { Section } from "@/components/Section";

interface AnswerChipsProps {
  answers: Answer[];
  onEdit: (test: PhysicalTest) => void;
  onClear: () => void;
}

export function AnswerChips({ answers, onEdit, onClear }: AnswerChipsProps): ReactNode {
  if (answers.length === 0) return null;

  return (
    <Section title="Your answers" link={{ label: "Start again", onPress: onClear }}>
      <XStack flexWrap="wrap" columnGap="$grid">
        {answers.map(({ test, observation }) => (
          <Chip
            key={test}
            label={`${QUESTION_WORDING[test].topic}: ${OBSERVATION_WORDING[observation].label}`}
            trailingIcon="pencil"
            onPress={() => onEdit(test)}
          />
        ))}
      </XStack>
    </Section>
  );
}
