import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import * as Location from "expo-location";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { fillField, pressAlertButton, pressControl } from "@/dev/testing/actions";
import { buildPermission } from "@/dev/testing/buildPermission";
import { renderApp } from "@/dev/testing/renderApp";
import { POSITION_TIMEOUT_MS } from "@/services/readPosition";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  PermissionStatus: jest.requireActual("expo").PermissionStatus,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;
const LONDON = { coords: { latitude: 51.507412, longitude: -0.127809 } } as Location.LocationObject;
const EXPECTED_MAP_URL = Platform.select({
  ios: "https://maps.apple.com/?daddr=51.53400,-0.12800",
  android: "geo:51.53400,-0.12800?q=51.53400,-0.12800(Near%20Shop)",
});

function setPermission(status: Location.PermissionStatus, statusAfterRequest = status) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(buildPermission(status));
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue(buildPermission(statusAfterRequest));
}

function createApi() {
  const api = new FakeApi();
  api.listings.add({
    name: "Near Shop",
    distanceKm: 3,
    attribution: "© OpenStreetMap contributors",
  });
  api.listings.add({ name: "Far Reader", type: "reader", distanceKm: 40 });
  return api;
}

function openDirectory(api = createApi()) {
  return renderApp({ api, path: "explore", isSignedIn: false });
}

async function chooseSaoPaulo() {
  await fillField("Search for a city", "sao paulo");
  await pressControl("São Paulo, Brazil");
  await screen.findByText("Near Shop");
}

function getLastQuery(api: FakeApi) {
  return api.getRequests("GET /listings").at(-1)?.query;
}

beforeEach(() => {
  setPermission(GRANTED);
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(LONDON);
});

describe("with location allowed", () => {
  it("acceptance check 8: shows only the listing within 25 km", async () => {
    await openDirectory();

    expect(await screen.findByLabelText("Near Shop, Shop · 3 km")).toBeOnTheScreen();
    expect(screen.queryByText("Far Reader")).toBeNull();
  });

  it("acceptance check 8: Directions opens the platform's map app", async () => {
    await openDirectory();

    await pressControl(/^Near Shop/);
    await pressControl("Directions");

    expect(openURL).toHaveBeenCalledWith(EXPECTED_MAP_URL);
  });

  it("gives directions in one tap from the list", async () => {
    await openDirectory();

    await pressControl("Directions to Near Shop");

    expect(openURL).toHaveBeenCalledWith(EXPECTED_MAP_URL);
  });

  it("says so when the phone has no map app", async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error("No Activity found"));
    await openDirectory();

    await pressControl("Directions to Near Shop");

    expect(await screen.findByText(/couldn't find a map app/)).toBeOnTheScreen();
  });

  it("rounds the position before sending it", async () => {
    const { api } = await openDirectory();
    await screen.findByText("Near Shop");

    expect(getLastQuery(api)).toEqual({ lat: "51.507", lng: "-0.128", radiusKm: "25" });
  });

  it("shows farther listings for a larger radius", async () => {
    await openDirectory();

    await pressControl("Radius: 25 km");
    await pressControl("100 km", "option");

    expect(await screen.findByText("Far Reader")).toBeOnTheScreen();
  });

  it("offers a wider radius when nothing of a type is nearby", async () => {
    await openDirectory();
    await pressControl("Reader", "checkbox");
    await screen.findByText("No listings nearby yet");

    await pressControl("Widen to 100 km");

    expect(await screen.findByText("Far Reader")).toBeOnTheScreen();
  });

  it("shows a listing's description, hours, direction and credit", async () => {
    await openDirectory();

    await pressControl(/^Near Shop/);

    expect(await screen.findByText("Tumbled stones and clusters.")).toBeOnTheScreen();
    expect(screen.getByText("Weekends, 10:00 to 17:00")).toBeOnTheScreen();
    expect(screen.getByText("north of you")).toBeOnTheScreen();
    expect(screen.getByText("© OpenStreetMap contributors")).toBeOnTheScreen();
  });

  it("opens a listing's website in the app", async () => {
    await openDirectory();

    await pressControl(/^Near Shop/);
    await pressControl("Website: example.com");

    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com");
  });

  it("returns from a chosen city to the device's position", async () => {
    await openDirectory();
    await pressControl("Location: Near you");
    await chooseSaoPaulo();
    screen.unmount();
    await openDirectory();

    await pressControl("Location: São Paulo");
    await pressControl("Use my location");

    expect(await screen.findByLabelText("Location: Near you")).toBeOnTheScreen();
  });

  it("says that it is offline when the server is unreachable", async () => {
    const api = createApi();
    api.isReachable = false;

    await openDirectory(api);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it("shows an offline banner over listings that loaded earlier", async () => {
    await openDirectory();
    await screen.findByText("Near Shop");

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });
});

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

describe("a link to a listing", () => {
  it("does not read the device's position", async () => {
    const api = new FakeApi();

    await renderApp({ api, path: `listings/${api.listings.add().id}` });
    await screen.findByText("Sample Rock Shop");

    expect(Location.getForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("explains that a removed listing is gone", async () => {
    await renderApp({ path: "listings/removed" });

    expect(await screen.findByText("This place is no longer listed")).toBeOnTheScreen();
  });
});
