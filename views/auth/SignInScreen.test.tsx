import { screen } from "@testing-library/react-native";

import { FAKE_TOKEN } from "@/dev/api/accounts";
import { fillField, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

function openSignIn() {
  return renderApp({ isSignedIn: false, path: "auth/signin" });
}

async function submitCredentials(email = "mara@example.com", password = "moss agate 42") {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressControl("Sign in");
}

it("goes to Home after signing in", async () => {
  await openSignIn();

  await submitCredentials();

  expect(await screen.findByText("3 identifications left")).toBeOnTheScreen();
});

it("stores the token", async () => {
  const { services } = await openSignIn();

  await submitCredentials();
  await screen.findByText("3 identifications left");

  expect(services.tokenStore.readToken()).toBe(FAKE_TOKEN);
});

it("trims the email but not the password", async () => {
  const { api } = await openSignIn();

  await submitCredentials(" mara@example.com ", " moss agate ");
  await screen.findByText("3 identifications left");

  expect(api.getRequests("POST /auth/signin")[0].body).toEqual({
    email: "mara@example.com",
    password: " moss agate ",
  });
});

it("shows wrong credentials inline with the error code", async () => {
  const { api } = await openSignIn();
  api.refuseRoute("POST /auth/signin", {
    status: 401,
    code: "invalid_credentials",
    message: "Wrong email or password",
  });

  await submitCredentials();

  expect(await screen.findByText("Wrong email or password")).toBeOnTheScreen();
  expect(screen.getByText("invalid_credentials")).toBeOnTheScreen();
});

it("keeps the form when the server is unreachable", async () => {
  const { api } = await openSignIn();
  api.isReachable = false;

  await submitCredentials();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("mara@example.com");
});

it("rejects a malformed email without a request", async () => {
  const { api } = await openSignIn();

  await submitCredentials("mara");

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/signin")).toEqual([]);
});

it("asks for the code after emailing a sign-in link", async () => {
  await openSignIn();

  await fillField("Email", "mara@example.com");
  await pressControl("Email me a sign-in link");

  expect(await screen.findByText(/we sent to mara@example.com/)).toBeOnTheScreen();
});
