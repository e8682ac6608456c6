import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import { API_URL_STORAGE_KEY } from "./dev/browser/storageKeys";
import { API_URL, APP_PORT, APP_URL } from "./e2e/support/urls";

/** Returns undefined when there is none, so that Playwright uses its own. */
function findChromiumOnPath(): string | undefined {
  const searchPath: string = process.env.PATH ?? "";
  return searchPath
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
}

export default defineConfig({
  projects: [
    { name: "acceptance", testDir: "e2e/acceptance" },
    { name: "screenshots", testDir: "e2e/screenshots", timeout: 240_000 },
  ],
  reporter: "list",
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    screenshot: "only-on-failure",
    storageState: {
      cookies: [],
      origins: [{ origin: APP_URL, localStorage: [{ name: API_URL_STORAGE_KEY, value: API_URL }] }],
    },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
      args: ["--use-fake-device-for-media-stream"],
    },
  },
  webServer: [
    {
      name: "server",
      command: "npx tsx e2e/support/startServer.ts",
      url: `${API_URL}/health`,
      timeout: 300_000,
    },
    {
      name: "app",
      cwd: "dev",
      command: `npx expo export --platform web --no-minify && npx sirv dist --single --quiet --port ${APP_PORT}`,
      url: APP_URL,
      timeout: 300_000,
    },
  ],
});
