import { screen } from "@testing-library/react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

function openLink(query, api = new FakeApi()) {
  return renderApp({ api, isSignedIn: false, path: `auth/magic?${query}` });
}

it("signs in from the emailed link", async () => {
  await openLink("email=mara%40example.com&code=012345");

  expect(await screen.findByText("3 identifications left")).toBeOnTheScreen();
});

it("signs in with a typed code", async () => {
  await openLink("email=mara%40example.com");

  await fillField("Code", "012345");
  await pressControl("Continue");

  expect(await screen.findByText("3 identifications left")).toBeOnTheScreen();
});

it("shows an expired code inline", async () => {
  const api = new FakeApi();
  api.refuseRoute("POST /auth/magic/verify", { status: 400, message: "That code has expired." });

  await openLink("email=mara%40example.com&code=012345", api);

  expect(await screen.findByText("That code has expired.")).toBeOnTheScreen();
});

it("asks a new account for its display name", async () => {
  const { api } = await openLink("email=new%40example.com&code=012345");

  await fillField("Display name", "Opal Fan");
  await pressControl("Continue");
  await screen.findByText("3 identifications left");

  expect(api.user.displayName).toBe("Opal Fan");
});

it("offers a password to an account without one", async () => {
  const api = new FakeApi();
  api.user.hasPassword = false;
  await openLink("email=mara%40example.com&code=012345", api);

  await fillField("Password (optional)", "moss agate 42");
  await pressControl("Continue");
  await screen.findByText("3 identifications left");

  expect(api.user.hasPassword).toBe(true);
});
