import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";

import { watchConnectivity } from "./watchDevice";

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
