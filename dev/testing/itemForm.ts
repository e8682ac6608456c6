import { screen } from "@testing-library/react-native";

import { FakeApi } from "../api/FakeApi";

import { fillField, pressControl } from "./actions";
import { renderApp } from "./renderApp";

export async function openNewItemForm(api = new FakeApi()): ReturnType<typeof renderApp> {
  const app = await renderApp({ api, path: "collection" });
  await pressControl("Add a stone");
  return app;
}

export async function openNamedItemForm(api = new FakeApi()): ReturnType<typeof renderApp> {
  const app = await openNewItemForm(api);
  await fillField("Name", "Beach find");
  return app;
}

export async function saveNewItem(): Promise<void> {
  await pressControl("Save");
  await screen.findByText("Added to your collection");
}

export async function enterNewCategory(name: string): Promise<void> {
  await pressControl(/^Category:/);
  await fillField("Find or create a category", name);
  await pressControl(`Create “${name}”`);
}

export function waitOneSecond(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 1000));
}
