import { screen } from "@testing-library/react-native";
import * as Location from "expo-location";

import { FakeApi } from "../api/FakeApi";

import { fillField, pressControl } from "./actions";
import { buildPermission } from "./buildPermission";
import { renderApp } from "./renderApp";

export const LONDON = {
  coords: { latitude: 51.507412, longitude: -0.127809 },
} as Location.LocationObject;

export function setPermission(
  status: Location.PermissionStatus,
  statusAfterRequest = status,
): void {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(buildPermission(status));
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue(buildPermission(statusAfterRequest));
}

export function createApi(): FakeApi {
  const api = new FakeApi();
  api.listings.add({
    name: "Near Shop",
    distanceKm: 3,
    attribution: "© OpenStreetMap contributors",
  });
  api.listings.add({ name: "Far Reader", type: "reader", distanceKm: 40 });
  return api;
}

export function openDirectory(api = createApi()): ReturnType<typeof renderApp> {
  return renderApp({ api, path: "explore", isSignedIn: false });
}

export async function chooseSaoPaulo(): Promise<void> {
  await fillField("Search for a city", "sao paulo");
  await pressControl("São Paulo, Brazil");
  await screen.findByText("Near Shop");
}

export function getLastQuery(api: FakeApi): unknown {
  return api.getRequests("GET /listings").at(-1)?.query;
}

export function grantLondonPosition(): void {
  setPermission(Location.PermissionStatus.GRANTED);
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(LONDON);
}
