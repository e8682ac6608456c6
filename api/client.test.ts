import { onlineManager } from "@tanstack/react-query";

import { configureApiClient, REQUEST_TIMEOUT_MS } from "./client";
import { getAccount } from "./generated";

import { buildUser } from "@/dev/api/accounts";
import { getSessionToken, startSession } from "@/stores/session";

function requestAccountWith(fetch) {
  configureApiClient({ apiUrl: "https://api.example.com", fetch });
  return getAccount().catch((error) => error);
}

function failConnection() {
  return Promise.reject(new TypeError("Network request failed"));
}

beforeEach(() => startSession("first-token"));

it("rejects with the server's error envelope", async () => {
  const envelope = { code: "validation_error", message: "Check it.", fields: { email: ["Bad."] } };

  const error = await requestAccountWith(async () => Response.json(envelope, { status: 400 }));

  expect(error).toMatchObject({ name: "ApiError", ...envelope });
});

it("hides a proxy's HTML error page", async () => {
  const error = await requestAccountWith(async () => new Response("<h1>502</h1>", { status: 502 }));

  expect(error.message).toBe("Something went wrong. Please try again.");
});

it("fails a request after the timeout", async () => {
  const result = requestAccountWith(
    (_request, { signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  );

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect((await result).code).toBe("timeout");
});

it("fails a request whose body stalls after the headers", async () => {
  const result = requestAccountWith(async (_request, { signal }) => ({
    headers: new Headers({ "Content-Type": "application/json" }),
    text: () => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  }));

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect((await result).code).toBe("timeout");
});

it("reports a truncated body as a lost connection", async () => {
  const headers = { "Content-Type": "application/json" };

  const error = await requestAccountWith(async () => new Response('{"id": "1', { headers }));

  expect(error.code).toBe("offline");
});

it("goes offline when a connection fails", async () => {
  await requestAccountWith(failConnection);

  expect(onlineManager.isOnline()).toBe(false);
});

it("keeps the session when a connection fails", async () => {
  await requestAccountWith(failConnection);

  expect(getSessionToken()).toBe("first-token");
});

it("goes online when a request succeeds", async () => {
  onlineManager.setOnline(false);

  await requestAccountWith(async () => Response.json(buildUser()));

  expect(onlineManager.isOnline()).toBe(true);
});

it("discards a response that arrives after the user has changed", async () => {
  const error = await requestAccountWith(async () => {
    startSession("second-token");
    return Response.json(buildUser());
  });

  expect(error.code).toBe("session_changed");
});
