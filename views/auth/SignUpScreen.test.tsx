import { act, fireEvent, screen } from "@testing-library/react-native";

import { fillField, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

async function openFilledForm(displayName = "Mara") {
  const app = await renderApp({ isSignedIn: false, path: "auth/signup" });
  await fillField("Display name", displayName);
  await fillField("Email", "mara@example.com");
  await fillField("Password", "moss agate 42");
  return app;
}

it("goes to Home with the free credits", async () => {
  await openFilledForm();

  await pressControl("Create account");

  expect(await screen.findByText("3 identifications left")).toBeOnTheScreen();
});

it.each([
  ["   ", "This can't be empty."],
  ["Al", "Use at least 3 characters."],
  ["A".repeat(31), "Use at most 30 characters."],
])("rejects the display name %j", async (displayName, expectedMessage) => {
  await openFilledForm(displayName);

  await pressControl("Create account");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("shows a server error at its field", async () => {
  const { api } = await openFilledForm();
  api.refuseRoute("POST /auth/signup", {
    status: 400,
    code: "validation_error",
    fields: { email: ["This email already has an account."] },
  });

  await pressControl("Create account");

  expect(await screen.findByText("This email already has an account.")).toBeOnTheScreen();
});

it("sends one request for a double tap", async () => {
  const { api } = await openFilledForm();
  const button = screen.getByRole("button", { name: "Create account" });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText("3 identifications left");

  expect(api.getRequests("POST /auth/signup")).toHaveLength(1);
});

it.each([
  ["Terms", "Free use and plans"],
  ["Privacy", "What we keep"],
])("lets a guest read the %s before agreeing", async (linkName, expectedHeading) => {
  await openFilledForm();

  await pressControl(linkName, "link");

  expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});
