import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";

import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import {
  enterNewCategory,
  openNamedItemForm,
  openNewItemForm,
  saveNewItem,
} from "@/dev/testing/itemForm";

describe("a failed save", () => {
  it("keeps the draft under the Paywall when the server enforces the limit", async () => {
    const { api } = await openNamedItemForm();
    api.refuseRoute("POST /items", { status: 402, code: "collection_limit_exceeded" });

    await pressControl("Save");
    await screen.findByText("Room for every stone");
    await pressControl("Close");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Beach find");
  });

  it("shows a refused category name at the Category field", async () => {
    const { api } = await openNamedItemForm();
    api.refuseRoute("POST /categories", { status: 400, fields: { name: ["Already in use."] } });
    await enterNewCategory("Quartz");

    await pressControl("Save");

    expect(await screen.findByText("Already in use.")).toBeOnTheScreen();
  });

  it("is reported to a user who closed the form during the request", async () => {
    const { services } = await openNamedItemForm();
    services.fetch = () => new Promise((_resolve, reject) => setTimeout(reject, 1000));
    await pressControl("Save");

    await pressControl("Close");
    await pressAlertButton(services, "Leave");

    expect(await screen.findByText("That didn't go through. You're offline")).toBeOnTheScreen();
  });

  it("keeps the draft of a user who chose to stay during the request", async () => {
    const { services } = await openNamedItemForm();
    services.fetch = () => new Promise((_resolve, reject) => setTimeout(reject, 1000));
    await pressControl("Save");

    await pressControl("Close");
    await pressAlertButton(services, "Stay");
    await screen.findByText("Your changes are still here.");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Beach find");
  });

  it("is not replayed when the connection returns", async () => {
    const { api } = await openNamedItemForm();
    api.isReachable = false;
    await act(async () => onlineManager.setOnline(false));
    await pressControl("Save");
    await screen.findByText("Your changes are still here.");

    api.isReachable = true;
    await act(async () => onlineManager.setOnline(true));
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(api.getRequests("POST /items")).toEqual([]);
  });

  it("keeps a photo that could not be uploaded", async () => {
    const { api } = await openNewItemForm();
    api.refuseRoute("POST /photos");
    await pressControl("Add a photo");
    await pressControl(/gallery/i);

    await pressControl("Save");
    await screen.findByText("Your changes are still here.");

    expect(screen.getByRole("button", { name: "Remove photo 1" })).toBeOnTheScreen();
  });

  it("yields one item, with the latest fields, when only its response was lost", async () => {
    const { api } = await openNamedItemForm();
    api.refuseRoute("POST /items");
    await pressControl("Save");
    await screen.findByText("Your changes are still here.");
    const storedItem = api.items.add(api.getRequests("POST /items")[0]?.body as object);
    jest.spyOn(api.items, "add").mockReturnValue(storedItem);
    api.restoreRoute("POST /items");

    await fillField("Name", "Beach flint");
    await saveNewItem();

    expect(api.items.rows).toMatchObject([{ customName: "Beach flint" }]);
  });
});
