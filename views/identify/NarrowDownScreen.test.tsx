import { screen, waitFor } from "@testing-library/react-native";

import type { Answer, Question } from "@/api/generated";
import { FakeApi } from "@/dev/api/FakeApi";
import { pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

const QUESTIONS: Question[] = [
  { test: "lustre", observations: ["glassy", "waxy", "not_sure"], canMarkStone: false },
  { test: "scratch", observations: ["scratched_by_steel", "not_sure"], canMarkStone: true },
];
const GLASSY: Answer = { test: "lustre", observation: "glassy" };

async function openQuestions(answers: Answer[] = []) {
  const api = new FakeApi();
  const identification = api.identifications.add({ questions: QUESTIONS, answers });
  await renderApp({ api, path: `identifications/${identification.id}` });
  await pressControl("Narrow it down");
  return { api, identification };
}

it.each(["Glassy", "Not sure"])("asks the next question after %p", async (label) => {
  await openQuestions();

  await pressControl(label, "radio");

  expect(await screen.findByText("What scratches it?")).toBeOnTheScreen();
});

it("warns before a test that can mark the stone", async () => {
  await openQuestions([GLASSY]);

  expect(await screen.findByText(/This test can mark your stone/)).toBeOnTheScreen();
});

it("shows the re-ranked candidates on the Result", async () => {
  const { identification } = await openQuestions();
  identification.candidates = [{ crystalId: null, name: "Jade", confidence: 0.8 }];

  await pressControl("Waxy", "radio");
  await pressControl("See result");

  expect(await screen.findByText("Jade is a likely match")).toBeOnTheScreen();
});

it("changes an earlier answer", async () => {
  const { identification } = await openQuestions([GLASSY]);

  await pressControl("Shine: Glassy");
  await pressControl("Waxy", "radio");

  await screen.findByText("Shine: Waxy");
  expect(identification.answers).toEqual([{ test: "lustre", observation: "waxy" }]);
});

it("clears every answer", async () => {
  const { identification } = await openQuestions([GLASSY]);

  await pressControl("Start again", "link");

  await waitFor(() => expect(identification.answers).toEqual([]));
});

it("stays on the question when an answer is not saved", async () => {
  const { api } = await openQuestions();
  api.isReachable = false;

  await pressControl("Glassy", "radio");

  expect(await screen.findByText("Not saved. Tap your answer again.")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Glassy" })).not.toBeChecked();
});
