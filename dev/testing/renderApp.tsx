import { act, render, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";

import { FakeApi } from "../api/FakeApi";
import { FAKE_TOKEN } from "../api/accounts";

import { createFakeServices } from "./fakeServices";

import { createApp } from "@/app/createApp";
import type { Services } from "@/services/Services";

interface RenderOptions {
  api?: FakeApi;
  isSignedIn?: boolean;
  /** The deep link that launches the app, without its scheme. */
  path?: string;
  services?: Partial<Services>;
}

/** Cold-starts the whole app. Within one test, the device's storage survives a second call. */
export async function renderApp({
  api = new FakeApi(),
  isSignedIn = true,
  path = "",
  services: serviceOverrides,
}: RenderOptions = {}): Promise<{ api: FakeApi; services: Services }> {
  const token = isSignedIn ? FAKE_TOKEN : null;
  const services = { ...createFakeServices(api, token), ...serviceOverrides };
  jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(`druzy://${path}`);

  const App = createApp(services);
  render(<App />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await act(async () => {});
  return { api, services };
}
