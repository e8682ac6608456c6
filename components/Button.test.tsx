import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { Button } from "./Button";

import { renderComponent } from "@/dev/testing/renderComponent";

const LABEL = "Add to collection";

beforeEach(() => renderComponent(<Button label={LABEL} />));

it("lets a label in a large system font wrap", () => {
  const label = screen.getByText(LABEL);

  expect(label).toHaveStyle({ flexShrink: 1 });
  expect(label.props.numberOfLines).toBeUndefined();
});

it("grows with a wrapped label", () => {
  const { height, maxHeight } = StyleSheet.flatten(screen.getByRole("button").props.style);

  expect(height ?? maxHeight).toBeUndefined();
});
