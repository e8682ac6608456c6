import { act, screen } from "@testing-library/react-native";

import { Toast } from "./Toast";

import { renderComponent } from "@/dev/testing/renderComponent";
import { showToast } from "@/stores/toast";

it("restarts its timer when a message is repeated", () => {
  renderComponent(<Toast />);
  act(() => showToast("Saved"));
  act(() => jest.advanceTimersByTime(3000));

  act(() => showToast("Saved"));
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});
