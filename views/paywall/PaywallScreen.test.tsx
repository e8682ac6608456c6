import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { PLAN_FIELDS } from "@/dev/api/billing";
import { buildItem } from "@/dev/api/collection";
import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";
import type { Services } from "@/services/Services";
import { unavailableBilling } from "@/services/billing/unavailableBilling";

const SUBSCRIBE_LABEL = "Subscribe for $24.99 a year";
const ACTIVATED_MESSAGE = "Thank you. Your yearly plan is active.";

async function completeCheckout(services: Services, choice = "Simulate success") {
  await pressControl(SUBSCRIBE_LABEL);
  await pressAlertButton(services, choice);
}

describe("acceptance check 7: buying the monthly plan at 25 items", () => {
  async function buyMonthlyPlanAtLimit() {
    const api = new FakeApi();
    api.items.rows = Array.from({ length: 25 }, () => buildItem());
    const { services } = await renderApp({ api, path: "collection" });
    await screen.findByText("25/25");
    await pressControl("Add a stone");
    await pressControl(/Monthly/, "radio");
    await pressControl("Subscribe for $3.99 a month");
    await pressAlertButton(services, "Simulate success");
    await waitFor(() => expect(screen.queryByText("25/25")).not.toBeOnTheScreen());
    return api;
  }

  it("shows the plan as Monthly", async () => {
    await buyMonthlyPlanAtLimit();

    fireEvent.press(screen.getByText("Home"));
    await pressControl("Profile");

    expect(await screen.findByText("Monthly plan")).toBeOnTheScreen();
  });

  it("lets an item be added", async () => {
    const api = await buyMonthlyPlanAtLimit();

    await pressControl("Add a stone");
    await fillField("Name", "Beach find");
    await pressControl("Save");

    await waitFor(() => expect(api.items.rows).toHaveLength(26));
  });
});

describe("buying", () => {
  it("closes the Paywall and lifts the limits", async () => {
    const { services } = await renderApp({ path: "plans" });

    await completeCheckout(services);

    await waitFor(() => expect(screen.queryByText("Room for every stone")).not.toBeOnTheScreen());
    expect(await screen.findByText("Unlimited identifications")).toBeOnTheScreen();
  });

  it("returns to the draft that was refused", async () => {
    const { api, services } = await renderApp({ path: "collection" });
    api.refuseRoute("POST /items", { status: 402, code: "collection_limit_exceeded" });
    await pressControl("Add a stone");
    await fillField("Name", "Beach find");
    await pressControl("Save");

    await completeCheckout(services);

    expect(await screen.findByDisplayValue("Beach find")).toBeOnTheScreen();
  });

  it("activates the plan even if the Paywall closed during checkout", async () => {
    const { services } = await renderApp({ path: "plans" });
    await pressControl(SUBSCRIBE_LABEL);
    await pressControl("Close");
    await act(() => jest.runOnlyPendingTimersAsync());

    await pressAlertButton(services, "Simulate success");

    expect(await screen.findByText("Unlimited identifications")).toBeOnTheScreen();
  });

  it.each([
    ["Cancel", "Checkout cancelled. You haven't been charged."],
    ["Simulate error", "The payment didn't go through."],
  ])("leaves the plan unchanged after %j", async (choice, expectedMessage) => {
    const { api, services } = await renderApp({ path: "plans" });

    await completeCheckout(services, choice);
    await screen.findByText(expectedMessage);

    expect(api.getRequests("POST /plan/refresh")).toEqual([]);
  });

  it("is disabled offline, where the server could not confirm a payment", async () => {
    await renderApp({ path: "plans" });
    await screen.findByRole("button", { name: SUBSCRIBE_LABEL });

    await act(async () => onlineManager.setOnline(false));

    expect(screen.getByRole("button", { name: SUBSCRIBE_LABEL })).toBeDisabled();
  });

  it("is reported as unavailable by the release's Billing", async () => {
    await renderApp({ path: "plans", services: { billing: unavailableBilling } });

    expect(await screen.findByText("Subscriptions aren't available right now.")).toBeOnTheScreen();
  });

  it("asks a guest to sign in", async () => {
    await renderApp({ path: "plans", isSignedIn: false });

    await pressControl("Sign in to subscribe");

    expect(await screen.findByText("Welcome to Druzy")).toBeOnTheScreen();
  });

  it("is not offered to a subscriber", async () => {
    const api = new FakeApi();
    Object.assign(api.user, PLAN_FIELDS.active);

    await renderApp({ api, path: "plans" });
    await screen.findByText(/You're on the yearly plan/);

    expect(screen.queryByRole("button", { name: SUBSCRIBE_LABEL })).not.toBeOnTheScreen();
  });
});

describe("a payment that the server has not confirmed", () => {
  async function payWhileRefreshFails() {
    const { api, services } = await renderApp({ path: "plans" });
    api.refuseRoute("POST /plan/refresh", { status: 503, code: "billing_unavailable" });
    await completeCheckout(services);
    await screen.findByText("billing_unavailable");
    api.restoreRoute("POST /plan/refresh");
    return api;
  }

  it("lifts no limit", async () => {
    await payWhileRefreshFails();

    await pressControl("Close");

    expect(await screen.findByText("3 identifications left")).toBeOnTheScreen();
  });

  it("is activated without a second purchase", async () => {
    const api = await payWhileRefreshFails();

    await pressControl("Activate my plan");
    await screen.findByText(ACTIVATED_MESSAGE);

    expect(api.getRequests("PUT /dev/subscription")).toHaveLength(1);
  });

  it("can still be activated after a restart", async () => {
    const api = await payWhileRefreshFails();
    screen.unmount();
    await renderApp({ api, path: "plans" });

    await pressControl("Activate my plan");

    expect(await screen.findByText(ACTIVATED_MESSAGE)).toBeOnTheScreen();
  });

  it("is explained when the server finds no plan for the account", async () => {
    const api = await payWhileRefreshFails();
    api.subscriptions.rows = [];

    await pressControl("Activate my plan");

    expect(await screen.findByText(/The store hasn't confirmed a plan/)).toBeOnTheScreen();
  });
});

describe("restoring", () => {
  it("activates a subscription that the device did not know of", async () => {
    const { api } = await renderApp({ path: "plans" });
    await screen.findByRole("button", { name: SUBSCRIBE_LABEL });
    api.subscriptions.add();

    await pressControl("Restore purchase");

    expect(await screen.findByText(ACTIVATED_MESSAGE)).toBeOnTheScreen();
  });

  it("says when there is no subscription", async () => {
    await renderApp({ path: "plans" });

    await pressControl("Restore purchase");

    expect(await screen.findByText("We found no subscription to restore.")).toBeOnTheScreen();
  });
});
