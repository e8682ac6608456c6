import type { FakeApi } from "../api/FakeApi";

import { pressControl } from "./actions";
import { renderApp } from "./renderApp";

import type { Services } from "@/services/Services";

/** Cold-starts the editor's home as an editor, then presses each of `controlNames` in turn. */
export async function renderEditor(
  api: FakeApi,
  ...controlNames: (string | RegExp)[]
): Promise<Services> {
  api.user.role = "editor";
  const { services } = await renderApp({ api, path: "editor" });
  for (const name of controlNames) await pressControl(name);
  return services;
}
