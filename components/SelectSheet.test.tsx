import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { SelectSheet } from "./SelectSheet";

import { fillField, pressControl } from "@/dev/testing/actions";
import { renderComponent } from "@/dev/testing/renderComponent";

function openSheet(extraProps = {}) {
  const props = {
    title: "Category",
    options: [
      { value: 1, label: "Quartz" },
      { value: 2, label: "Gifts" },
    ],
    selectedValues: [],
    searchPlaceholder: "Search",
    onSelect: jest.fn(),
    onCreate: jest.fn(),
    onClose: jest.fn(),
    ...extraProps,
  };
  renderComponent(<SelectSheet {...props} isOpen={false} />);
  screen.rerender(<SelectSheet {...props} isOpen />);
  return props;
}

it("reports the chosen value", async () => {
  const { onSelect } = openSheet();

  await pressControl("Gifts", "option");

  expect(onSelect).toHaveBeenCalledWith(2);
});

it("stays open when several values can be chosen", async () => {
  const { onClose } = openSheet({ isMultiple: true });

  await pressControl("Gifts", "option");

  expect(onClose).not.toHaveBeenCalled();
});

it("creates an option from the search text", async () => {
  const { onCreate } = openSheet();

  await fillField("Search", " Altar ");
  await pressControl("Create “Altar”");

  expect(onCreate).toHaveBeenCalledWith("Altar");
});

it("does not offer to create an existing option", async () => {
  openSheet();

  await fillField("Search", "quartz");

  expect(screen.queryByText(/Create/)).toBeNull();
});

it("closes on the Android back button", () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const { onClose } = openSheet();
  const [, onBackPress] = addListener.mock.lastCall;

  onBackPress();

  expect(onClose).toHaveBeenCalled();
});
