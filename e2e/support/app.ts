import { expect, test as baseTest } from "@playwright/test";

import { API_URL } from "./urls";

import { TOKEN_STORAGE_KEY } from "@/dev/browser/storageKeys";

/** Playwright's `test`, which also fails on an uncaught exception or a logged error in the app. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack));
    page.on("console", (message) => {
      // Chromium itself logs every refused or failed request.
      const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (message.type() === "error" && !isNetworkLog) errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Cold-starts the app at a deep link path, with a session or as a guest. */
export async function openApp(page, path = "/", session = null) {
  if (session) {
    // Any document of the app's origin gives access to its storage.
    await page.goto("/metadata.json");
    await page.evaluate(
      ([key, token]) => localStorage.setItem(key, token),
      [TOKEN_STORAGE_KEY, session.token],
    );
  }
  await page.goto(path);
}

/** Screens under the current one stay in the document, so this finds the topmost match. */
export function findControl(page, name, role = "button") {
  return page.getByRole(role, { name, exact: true }).last();
}

export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).last();
}

export function pressControl(page, name, role = "button") {
  return findControl(page, name, role).click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

/** Presses a button that opens a file picker, and chooses `files` there. */
export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressControl(page, buttonName);
  await (await fileChooser).setFiles(files);
}

export async function submitSignIn(page, email, password) {
  await openApp(page, "/auth/signin");
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await pressControl(page, "Sign in");
}

/** Makes the API unreachable while the app's own files still load, as on a phone in flight mode. */
export function disconnectApi(page) {
  return page.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
}

/** Leaves requests to a path, such as "/crystals", unanswered. The result collects their routes. */
export async function stallRequests(page, path) {
  const routes = [];
  await page.route(`${API_URL}${path}*`, (route) => routes.push(route));
  return routes;
}

export function failRoute(route) {
  const json = { code: "server_error", message: "Something went wrong on our side.", fields: {} };
  return route.fulfill({ status: 500, json });
}

export function failRequests(page, path) {
  return page.route(`${API_URL}${path}*`, failRoute);
}

export function stubResponses(page, path, json) {
  return page.route(`${API_URL}${path}*`, (route) => route.fulfill({ json }));
}
