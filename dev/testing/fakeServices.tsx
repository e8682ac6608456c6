import { View } from "react-native";

import { FakeBilling } from "../FakeBilling";
import type { FakeApi } from "../api/FakeApi";
import { DEV_SUPPORT_EMAIL } from "../supportEmail";

import { FakeFileCache } from "./FakeFileCache";

import type { Services } from "@/services/Services";

export function createFakeServices(api: FakeApi, initialToken: string | null): Services {
  let storedToken = initialToken;
  const showAlert = jest.fn();

  return {
    apiUrl: "https://api.example.com",
    supportEmail: DEV_SUPPORT_EMAIL,
    fetch: api.fetch,
    tokenStore: {
      readToken: () => storedToken,
      writeToken: async (token) => {
        storedToken = token;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
    billing: new FakeBilling(showAlert),
    readFile: async (uri) => new Blob([uri]),
    fileCache: new FakeFileCache(),
    showAlert,
    openSettings: jest.fn(),
    // A test chooses a date with fireEvent(screen.getByTestId("date-picker"), "change", date).
    DatePicker: () => <View testID="date-picker" />,
  };
}
