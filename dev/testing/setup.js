import { afterEach, beforeEach, jest } from "@jest/globals";
import "@shopify/flash-list/jestSetup";
import { onlineManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

import { FakeWebSocket } from "./FakeWebSocket";

import { hideToast } from "@/stores/toast";
import { clearStoredValues } from "@/utils/deviceStorage";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-camera", () => require("./fakeCamera"));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock("expo-haptics");
jest.mock("expo-image-manipulator", () => require("./fakeImageManipulator"));
jest.mock("expo-image-picker", () => require("./fakeImagePicker"));
jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(() => null),
  openURL: jest.fn(async () => true),
}));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

globalThis.WebSocket = FakeWebSocket;

// React's development build captures a stack trace for 10,000 elements in each second of this clock,
// so a constant value limits it to a file's first 10,000. Tests get Jest's fake clock instead.
performance.now = () => 0;

// @react-navigation/stack reads InteractionManager on import, which React Native warns about.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!/^InteractionManager has been deprecated/.test(message)) printWarning(message, ...details);
};

// Timers are fake, so this is simulated time: a slow computer cannot make a test fail.
configure({ asyncUtilTimeout: 2000 });

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  clearStoredValues();
  hideToast();
  onlineManager.setOnline(true);
});

afterEach(() => {
  jest.clearAllMocks();
});
