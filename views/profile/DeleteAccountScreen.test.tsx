import { screen } from "@testing-library/react-native";
import { z } from "zod";

import type { User } from "@/api/generated";
import { FakeApi } from "@/dev/api/FakeApi";
import { FAKE_TOKEN } from "@/dev/api/accounts";
import { PLAN_FIELDS } from "@/dev/api/billing";
import { pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";
import type { Services } from "@/services/Services";
import { readStoredValue } from "@/utils/deviceStorage";

async function openDeleteAccount(userFields?: Partial<User>) {
  const api = new FakeApi();
  Object.assign(api.user, userFields);
  api.items.add();
  const app = await renderApp({ api, path: "profile" });
  await pressControl("Delete account");
  await screen.findByText("Your collection of 1 stone");
  return app;
}

async function answerDeletionPrompt(services: Services, choice: string) {
  await pressControl("Delete my account");
  await pressAlertButton(services, choice);
}

it("acceptance check 12: deletes the account and returns to Home as a guest", async () => {
  const { api, services } = await openDeleteAccount();

  await answerDeletionPrompt(services, "Delete");
  await screen.findByRole("button", { name: "Sign in" });

  expect(api.getRequests("DELETE /account")).toHaveLength(1);
  expect(services.tokenStore.readToken()).toBeNull();
});

it.each(["account", "items"])("erases the device's copy of %j", async (storageKey) => {
  const { services } = await openDeleteAccount();

  await answerDeletionPrompt(services, "Delete");
  await screen.findByText("Your account has been deleted.");

  expect(readStoredValue(storageKey, z.unknown())).toBeUndefined();
});

it("deletes nothing when the prompt is cancelled", async () => {
  const { api, services } = await openDeleteAccount();

  await answerDeletionPrompt(services, "Cancel");

  expect(api.getRequests("DELETE /account")).toEqual([]);
});

it("stays signed in when the deletion fails", async () => {
  const { api, services } = await openDeleteAccount();
  api.isReachable = false;

  await answerDeletionPrompt(services, "Delete");
  await screen.findByText("You're offline");

  expect(services.tokenStore.readToken()).toBe(FAKE_TOKEN);
});

it("tells a subscriber to cancel in the store", async () => {
  await openDeleteAccount(PLAN_FIELDS.active);

  expect(screen.getByText("Cancel your yearly plan first")).toBeOnTheScreen();
});
