import { screen } from "@testing-library/react-native";

import { openDeepLink, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

describe("deep links", () => {
  it("opens a link that arrives while the app runs", async () => {
    await renderApp();

    await openDeepLink("plans");

    expect(await screen.findByText("Room for every stone")).toBeOnTheScreen();
  });

  it("asks a guest to sign in when the launch link needs an account", async () => {
    await renderApp({ isSignedIn: false, path: "profile" });

    expect(await screen.findByText("Welcome to Druzy")).toBeOnTheScreen();
  });

  it("asks a guest to sign in when a later link needs an account", async () => {
    await renderApp({ isSignedIn: false });

    await openDeepLink("profile");

    expect(await screen.findByText("Welcome to Druzy")).toBeOnTheScreen();
  });

  it("tells a signed-in user why a sign-in link does not open", async () => {
    await renderApp();

    await openDeepLink("auth/magic?email=other%40example.com&code=123456");

    expect(await screen.findByText(/already signed in/)).toBeOnTheScreen();
  });
});

describe("sheets", () => {
  async function openColourSheet() {
    await renderApp({ path: "guide" });
    await pressControl("Colour");
    await screen.findByRole("option", { name: /Green/ });
  }

  it("hides the screen behind a sheet from screen readers", async () => {
    await openColourSheet();

    expect(screen.queryByRole("heading", { name: "Guide" })).toBeNull();
  });

  it("closes a sheet when a link opens another screen", async () => {
    await openColourSheet();

    await openDeepLink("plans");

    expect(await screen.findByRole("heading", { name: "Room for every stone" })).toBeOnTheScreen();
  });
});

describe("render errors", () => {
  function FailingDatePicker() {
    throw new Error("DatePicker failed to render");
  }

  async function causeRenderError() {
    await renderApp({ path: "collection", services: { DatePicker: FailingDatePicker } });
    await pressControl("Add a stone");
    // React logs each error that a boundary catches.
    const logError = jest.spyOn(console, "error").mockImplementation(() => {});
    await pressControl(/Acquired on/);
    logError.mockRestore();
  }

  it("replaces the app with an error screen", async () => {
    await causeRenderError();

    expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  });

  it("restarts on Home with the same user", async () => {
    await causeRenderError();

    await pressControl("Restart Druzy");

    expect(await screen.findByText("3 identifications left")).toBeOnTheScreen();
  });
});
