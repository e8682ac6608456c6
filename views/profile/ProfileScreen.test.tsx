import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import type { User } from "@/api/generated";
import { FakeApi } from "@/dev/api/FakeApi";
import { PLAN_FIELDS } from "@/dev/api/billing";
import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

function openProfile(userFields?: Partial<User>) {
  const api = new FakeApi();
  Object.assign(api.user, userFields);
  return renderApp({ api, path: "profile" });
}

it.each(["Mara", "Free plan", "2 of 3 left", "Resets on 1 February"])(
  "shows %j to a free user",
  async (expectedText) => {
    await openProfile({ creditsRemaining: 2 });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it.each([
  ["collector", 0],
  ["editor", 1],
] as const)("gives role=%s %i Editor rows", async (role, expectedCount) => {
  await openProfile({ role });
  await screen.findByText("Free plan");

  expect(screen.queryAllByRole("button", { name: "Editor" })).toHaveLength(expectedCount);
});

it("links each acknowledgement to its source", async () => {
  await openProfile();

  await pressControl("Acknowledgements");
  await pressControl(/OpenStreetMap/, "link");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://www.openstreetmap.org/copyright");
});

it("signs out even when the account cannot load", async () => {
  const api = new FakeApi();
  api.refuseRoute("GET /account");
  const { services } = await renderApp({ api, path: "profile" });

  await pressControl("Sign out");
  await pressAlertButton(services, "Sign out");

  expect(services.tokenStore.readToken()).toBeNull();
});

describe("Manage subscription", () => {
  it("shows the downgrade on returning from a cancellation", async () => {
    const { api, services } = await openProfile(PLAN_FIELDS.active);
    api.subscriptions.add();

    await pressControl("Manage subscription");
    await pressAlertButton(services, "End subscription");

    expect(await screen.findByText(/Your yearly plan has ended/)).toBeOnTheScreen();
  });

  it("keeps the plan when billing is unavailable", async () => {
    const { api, services } = await openProfile(PLAN_FIELDS.active);
    api.refuseRoute("POST /plan/refresh", { status: 503, code: "billing_unavailable" });

    await pressControl("Manage subscription");
    await pressAlertButton(services, "Cancel");
    await screen.findByText("billing_unavailable");

    expect(screen.getByText("Yearly plan")).toBeOnTheScreen();
  });
});

describe("the display name form", () => {
  async function enterDisplayName(displayName: string) {
    const app = await openProfile();
    await pressControl("Change display name");
    await fillField("Display name", displayName);
    return app;
  }

  it("returns to Profile with the new name", async () => {
    await enterDisplayName("Mara Quartz");

    await pressControl("Save");

    expect(await screen.findByRole("heading", { name: "Mara Quartz" })).toBeOnTheScreen();
  });

  it("rejects a name that is too short once trimmed", async () => {
    await enterDisplayName(" Al ");

    await pressControl("Save");

    expect(await screen.findByText("Use at least 3 characters.")).toBeOnTheScreen();
  });

  it("keeps the typed name when the save fails", async () => {
    const { api } = await enterDisplayName("Mara Quartz");
    api.isReachable = false;

    await pressControl("Save");
    await screen.findByText("You're offline");

    expect(screen.getByDisplayValue("Mara Quartz")).toBeOnTheScreen();
  });

  it("asks before discarding a changed name", async () => {
    const { services } = await enterDisplayName("Mara Quartz");

    await pressControl("Back");
    await pressAlertButton(services, "Keep editing");

    expect(screen.getByDisplayValue("Mara Quartz")).toBeOnTheScreen();
  });
});

describe("the password form", () => {
  async function changePassword(currentPassword: string) {
    await pressControl("Change password");
    await fillField("Current password", currentPassword);
    await fillField("New password", "moss agate 42");
    await pressControl("Save password");
  }

  it.each([
    ["a change", "old password"],
    ["recovery", ""],
  ])("sends the passwords of %s as typed", async (_purpose, currentPassword) => {
    const { api } = await openProfile();

    await changePassword(currentPassword);
    await screen.findByText("Your password is saved.");

    const [request] = api.getRequests("PUT /account/password");
    expect(request.body).toEqual({ currentPassword, newPassword: "moss agate 42" });
  });

  it("shows a wrong current password at its field", async () => {
    const { api } = await openProfile();
    api.refuseRoute("PUT /account/password", {
      status: 400,
      code: "validation_error",
      fields: { currentPassword: ["That isn't your current password."] },
    });

    await changePassword("wrong password");

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  });

  it("asks for no current password when the account has none", async () => {
    await openProfile({ hasPassword: false });

    await pressControl("Set a password");
    await screen.findByLabelText("New password");

    expect(screen.queryByLabelText("Current password")).not.toBeOnTheScreen();
  });
});
