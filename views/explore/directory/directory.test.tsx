import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import * as Location from "expo-location";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { FakeApi } from "@/dev/api/FakeApi";
import { pressControl } from "@/dev/testing/actions";
import {
  chooseSaoPaulo,
  createApi,
  getLastQuery,
  grantLondonPosition,
  openDirectory,
} from "@/dev/testing/directory";
import { renderApp } from "@/dev/testing/renderApp";

jest.mock("expo-location", () => jest.requireActual("@/dev/testing/fakeLocation"));

const EXPECTED_MAP_URL = Platform.select({
  ios: "https://maps.apple.com/?daddr=51.53400,-0.12800",
  android: "geo:51.53400,-0.12800?q=51.53400,-0.12800(Near%20Shop)",
});

beforeEach(grantLondonPosition);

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
