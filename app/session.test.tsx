import { act, screen } from "@testing-library/react-native";
import { z } from "zod";

import { signOutOfDevice } from "@/api/auth";
import { FakeApi } from "@/dev/api/FakeApi";
import { FAKE_TOKEN } from "@/dev/api/accounts";
import { renderApp } from "@/dev/testing/renderApp";
import { startSession } from "@/stores/session";
import { readStoredValue, writeStoredValue } from "@/utils/deviceStorage";

async function renderSignedInApp() {
  const app = await renderApp();
  await screen.findByText("3 identifications left");
  return app;
}

const failingTokenStore = {
  readToken: () => {
    throw new Error("Keystore failed to decrypt");
  },
  writeToken: () => Promise.reject(new Error("Keystore failed to encrypt")),
};

it("loads the user for a token that survived a reinstall", async () => {
  await renderApp();

  expect(await screen.findByText("3 identifications left")).toBeOnTheScreen();
});

it("ignores a cached user that does not match the schema", async () => {
  writeStoredValue("account", { displayName: 7 });

  await renderApp();

  expect(await screen.findByText("3 identifications left")).toBeOnTheScreen();
});

it("stays signed in after a cold start offline", async () => {
  const { api } = await renderSignedInApp();
  screen.unmount();
  api.isReachable = false;

  await renderApp({ api });

  expect(await screen.findByText("3 identifications left")).toBeOnTheScreen();
});

it("signs out when the server rejects the token", async () => {
  const api = new FakeApi();
  api.refuseRoute("GET /account", { status: 401, code: "invalid_token" });

  const { services } = await renderApp({ api });
  await screen.findByRole("button", { name: "Sign in" });

  expect(services.tokenStore.readToken()).toBeNull();
});

it("erases the cached user on sign-out", async () => {
  await renderSignedInApp();

  await act(async () => signOutOfDevice());

  expect(readStoredValue("account", z.unknown())).toBeUndefined();
});

it("revokes the token on sign-out", async () => {
  const { api } = await renderSignedInApp();

  await act(async () => signOutOfDevice());

  const [request] = api.getRequests("POST /auth/signout");
  expect(request.headers.get("Authorization")).toBe(`Bearer ${FAKE_TOKEN}`);
});

it("starts as a guest when the token cannot be read", async () => {
  await renderApp({ services: { tokenStore: failingTokenStore } });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it("tells the user when the token cannot be stored", async () => {
  await renderApp({ services: { tokenStore: failingTokenStore } });

  await act(async () => startSession(FAKE_TOKEN));

  expect(await screen.findByText(/couldn't save your sign-in/)).toBeOnTheScreen();
});

it("erases a cached user whose token is gone", async () => {
  await renderSignedInApp();
  screen.unmount();

  await renderApp({ isSignedIn: false });

  expect(readStoredValue("account", z.unknown())).toBeUndefined();
});
