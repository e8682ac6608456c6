import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";

import type { Services } from "@/services/Services";

/** Waits for an enabled control, then presses it. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  // fireEvent returns the handler's promise. If act awaited it, nothing would render until it settled.
  await act(async () => void fireEvent.press(control));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Presses a button of the most recent native alert. */
export async function pressAlertButton(services: Services, text: string): Promise<void> {
  const buttons = jest.mocked(services.showAlert).mock.lastCall?.[2];
  const button = buttons?.find((candidate) => candidate.text === text);
  if (!button) throw new Error(`the last alert has no button with text="${text}"`);
  await act(async () => (button.onPress as (() => void) | undefined)?.());
}

/** Delivers a deep link, given without its scheme, to the running app. */
export async function openDeepLink(path: string): Promise<void> {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url: `druzy://${path}` }));
}
