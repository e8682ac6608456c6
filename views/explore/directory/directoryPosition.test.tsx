import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import * as Location from "expo-location";

import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import {
  chooseSaoPaulo,
  getLastQuery,
  grantLondonPosition,
  LONDON,
  openDirectory,
  setPermission,
} from "@/dev/testing/directory";
import { POSITION_TIMEOUT_MS } from "@/services/readPosition";

jest.mock("expo-location", () => jest.requireActual("@/dev/testing/fakeLocation"));

const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;

beforeEach(grantLondonPosition);

describe("on returning to the app", () => {
  async function resumeAfter(minuteCount: number) {
    act(() => focusManager.setFocused(false));
    jest.setSystemTime(Date.now() + minuteCount * 60_000);
    await act(async () => focusManager.setFocused(true));
    await act(() => jest.advanceTimersByTimeAsync(100));
  }

  it("does not read a recent position again", async () => {
    await openDirectory();
    await screen.findByText("Near Shop");

    await resumeAfter(2);

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  });

  it("keeps the listings when a newer position is unavailable", async () => {
    await openDirectory();
    await screen.findByText("Near Shop");
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error("No signal"));

    await resumeAfter(60);

    expect(screen.getByText("Near Shop")).toBeOnTheScreen();
  });

  it("uses a permission that was granted in Settings", async () => {
    setPermission(DENIED);
    await openDirectory();
    await screen.findByText(/Location access is off/);
    setPermission(GRANTED);

    await resumeAfter(0);

    expect(await screen.findByText("Near Shop")).toBeOnTheScreen();
  });
});

describe("without a position", () => {
  it("asks for permission on the first visit", async () => {
    setPermission(UNDETERMINED, GRANTED);

    await openDirectory();

    expect(await screen.findByText("Near Shop")).toBeOnTheScreen();
  });

  it("acceptance check 9: shows listings near a chosen city when location is denied", async () => {
    setPermission(UNDETERMINED, DENIED);
    const { api } = await openDirectory();

    await chooseSaoPaulo();

    expect(getLastQuery(api)).toMatchObject({ lat: "-23.547", lng: "-46.636" });
  });

  it("remembers the chosen city after a restart", async () => {
    setPermission(DENIED);
    await openDirectory();
    await chooseSaoPaulo();
    screen.unmount();

    await openDirectory();

    expect(await screen.findByLabelText("Location: São Paulo")).toBeOnTheScreen();
  });

  it("does not ask again by itself after a denial", async () => {
    setPermission(DENIED);

    await openDirectory();
    await screen.findByText(/Location access is off/);

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("offers Settings when the user asks for a denied location", async () => {
    setPermission(DENIED);
    const { services } = await openDirectory();

    await pressControl("Use my location");
    await pressAlertButton(services, "Open Settings");

    expect(services.openSettings).toHaveBeenCalled();
  });

  it("offers city search when location is unavailable", async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error("Services are off"));

    await openDirectory();

    expect(await screen.findByLabelText("Search for a city")).toBeOnTheScreen();
  });

  it("offers city search when location times out", async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
    await openDirectory();

    await act(async () => jest.advanceTimersByTime(POSITION_TIMEOUT_MS));

    expect(await screen.findByLabelText("Search for a city")).toBeOnTheScreen();
  });

  it("keeps a city search that is open when location times out", async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
    await openDirectory();
    await pressControl("Location: Near you");
    await fillField("Search for a city", "sao");

    await act(() => jest.advanceTimersByTimeAsync(2 * POSITION_TIMEOUT_MS));

    expect(screen.getByLabelText("Search for a city")).toHaveDisplayValue("sao");
  });

  it("waits longer for a position that the user asked for", async () => {
    setPermission(DENIED, GRANTED);
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, 2 * POSITION_TIMEOUT_MS, LONDON)),
      );
    await openDirectory();

    await pressControl("Use my location");
    await act(() => jest.advanceTimersByTimeAsync(2 * POSITION_TIMEOUT_MS));

    expect(await screen.findByText("Near Shop")).toBeOnTheScreen();
  });

  it("says when no city matches", async () => {
    setPermission(DENIED);
    await openDirectory();

    await fillField("Search for a city", "atlantis");

    expect(await screen.findByText("No city by that name")).toBeOnTheScreen();
  });
});
