import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { watchAppFocus, watchConnectivity } from "./watchDevice";

import { configureApiClient } from "@/api/client";
import { FakeApi } from "@/dev/api/FakeApi";

it.each([
  [true, true],
  [null, true],
  [false, false],
])("maps isConnected=%s to isOnline=%s", (isConnected, expectedIsOnline) => {
  watchConnectivity();
  const [notifyListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  notifyListener({ isConnected });

  expect(onlineManager.isOnline()).toBe(expectedIsOnline);
});

it("goes online when an unreachable server returns", async () => {
  configureApiClient({ apiUrl: "https://api.example.com", fetch: new FakeApi().fetch });
  watchConnectivity();
  onlineManager.setOnline(false);

  await jest.runOnlyPendingTimersAsync();

  expect(onlineManager.isOnline()).toBe(true);
});

it.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
])("maps the app state %s to isFocused=%s", (appState, expectedIsFocused) => {
  watchAppFocus();
  const [, notifyListener] = jest.mocked(AppState.addEventListener).mock.lastCall;

  notifyListener(appState);

  expect(focusManager.isFocused()).toBe(expectedIsFocused);
});
