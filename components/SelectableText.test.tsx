import { screen } from "@testing-library/react-native";

import { SelectableText } from "./SelectableText";

import { renderComponent } from "@/dev/testing/renderComponent";

it("renders a selectable native text view", () => {
  renderComponent(<SelectableText>Found at Lyme Regis</SelectableText>);

  expect(screen.root).toHaveProp("selectable", true);
});
