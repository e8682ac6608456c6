import { openURL } from "expo-linking";
import { AppState, type AppStateStatus, Platform } from "react-native";

import { openStoreSubscriptions } from "./openStoreSubscriptions";

async function changeAppState(status: AppStateStatus) {
  const [, notifyListener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  notifyListener(status);
  await jest.runAllTimersAsync();
}

it("opens the subscriptions page of the phone's own store", () => {
  const expectedUrl = Platform.select({
    ios: "https://apps.apple.com/account/subscriptions",
    android: "https://play.google.com/store/account/subscriptions",
  });

  void openStoreSubscriptions();

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

it("stays pending while the app is in the background", async () => {
  const onResolved = jest.fn();
  void openStoreSubscriptions().then(onResolved);

  await changeAppState("background");

  expect(onResolved).not.toHaveBeenCalled();
});

it("resolves when the app resumes", async () => {
  const result = openStoreSubscriptions();

  await changeAppState("active");

  await expect(result).resolves.toBeUndefined();
});

it("rejects when the page cannot be opened", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("no handler for the URL"));

  await expect(openStoreSubscriptions()).rejects.toThrow("no handler for the URL");
});
