import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { LetterIndex } from "./LetterIndex";

import { renderComponent } from "@/dev/testing/renderComponent";

const SECTIONS = ["A", "B", "C"].map((letter, headerIndex) => ({ letter, headerIndex }));

async function renderLetterIndex() {
  const selectedLetters = [];
  renderComponent(
    <LetterIndex sections={SECTIONS} onSelect={({ letter }) => selectedLetters.push(letter)} />,
  );
  const slider = screen.getByRole("adjustable", { name: "Jump to letter" });
  await act(async () => fireEvent(slider, "layout", { nativeEvent: { layout: { height: 30 } } }));
  return { slider, selectedLetters };
}

function dragLetterIndex(startY, ...laterYs) {
  const events = [
    { state: State.BEGAN, y: startY },
    ...[startY, ...laterYs].map((y) => ({ state: State.ACTIVE, y })),
  ];
  act(() => fireGestureHandler(getByGestureTestId("letter-index-drag"), events));
}

it("selects the letter where a drag ends", async () => {
  const { selectedLetters } = await renderLetterIndex();

  dragLetterIndex(2, 8, 15);

  expect(selectedLetters).toEqual(["B"]);
});

it("selects the last letter when a drag passes the end", async () => {
  const { selectedLetters } = await renderLetterIndex();

  dragLetterIndex(2, 200);

  expect(selectedLetters).toEqual(["C"]);
});

it("selects a letter again when it is tapped twice", async () => {
  const { selectedLetters } = await renderLetterIndex();

  dragLetterIndex(15);
  dragLetterIndex(15);

  expect(selectedLetters).toEqual(["B", "B"]);
});

it("lets a screen reader step to the next letter", async () => {
  const { slider, selectedLetters } = await renderLetterIndex();

  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(selectedLetters).toEqual(["B"]);
});
