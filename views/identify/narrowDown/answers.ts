import type { Answer, Identification, Observation, PhysicalTest, Question } from "@/api/generated";

export function findObservation(answers: Answer[], test: PhysicalTest): Observation | undefined {
  return answers.find((answer) => answer.test === test)?.observation;
}

/** The server orders the questions, so the first unanswered one is the most useful. */
export function findNextQuestion({ questions, answers }: Identification): Question | undefined {
  return questions.find(({ test }) => !findObservation(answers, test));
}

/** Adds `answer`, or replaces the earlier answer to its test at the same index. */
export function upsertAnswer(answers: Answer[], answer: Answer): Answer[] {
  if (!findObservation(answers, answer.test)) return [...answers, answer];
  return answers.map((earlier) => (earlier.test === answer.test ? answer : earlier));
}
