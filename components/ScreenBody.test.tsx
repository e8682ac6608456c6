import { fireEvent, screen, within } from "@testing-library/react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Button } from "./Button";
import { ScreenBody } from "./ScreenBody";

import { renderComponent } from "@/dev/testing/renderComponent";

// The library's mock is a plain View, which a query cannot tell from the others.
jest.mock("react-native-keyboard-controller", () => ({
  ...jest.requireActual("react-native-keyboard-controller/jest"),
  KeyboardStickyView: "KeyboardStickyView",
}));

function renderFooter() {
  renderComponent(<ScreenBody footer={<Button label="Save" />}>{null}</ScreenBody>);
  return screen.UNSAFE_getByType("KeyboardStickyView");
}

it("raises Save with the keyboard", () => {
  expect(within(renderFooter()).getByRole("button", { name: "Save" })).toBeOnTheScreen();
});

it("scrolls the focused field clear of the raised footer", () => {
  const footerHeight = 120;

  fireEvent(renderFooter(), "layout", { nativeEvent: { layout: { height: footerHeight } } });

  const { bottomOffset } = screen.UNSAFE_getByType(KeyboardAwareScrollView).props;
  expect(bottomOffset).toBeGreaterThan(footerHeight);
});
