import { onlineManager } from "@tanstack/react-query";

import { ApiError, createClientError, toApiError } from "./ApiError";
import { client } from "./generated/client.gen";
import { zErrorEnvelope } from "./generated/zod.gen";

import type { Services } from "@/services/Services";
import { endSession, getSessionToken } from "@/stores/session";
import { showToast } from "@/stores/toast";

export const REQUEST_TIMEOUT_MS = 30_000;
const NULL_BODY_STATUSES = [204, 304];

/** `fetch` resolves with the headers, and a mobile connection can still stall or drop after them. */
async function bufferJsonBody(response: Response): Promise<Response> {
  if (!response.headers.get("Content-Type")?.includes("json")) return response;
  if (NULL_BODY_STATUSES.includes(response.status)) return response;

  const text = await response.text();
  // On Android, `text()` resolves with the part that arrived. Parsing that part throws.
  JSON.parse(text);
  return new Response(text, response);
}

/** Sends one request with a timeout, and records whether the server could be reached. */
async function sendRequest(fetchResponse: typeof fetch, request: Request): Promise<Response> {
  const token = getSessionToken();
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);

  let response: Response;
  try {
    const signal = AbortSignal.any([request.signal, timeoutController.signal]);
    response = await bufferJsonBody(await fetchResponse(request, { signal }));
  } catch (error) {
    if (request.signal.aborted) throw error;
    if (timeoutController.signal.aborted) throw createClientError("timeout", error);
    onlineManager.setOnline(false);
    throw createClientError("offline", error);
  } finally {
    clearTimeout(timer);
  }

  onlineManager.setOnline(true);
  if (token !== getSessionToken()) throw createClientError("session_changed");
  return response;
}

function handleRequestError(error: unknown): ApiError {
  const envelope = zErrorEnvelope.safeParse(error).data;
  if (error instanceof ApiError || !envelope) return toApiError(error);

  if (envelope.code === "invalid_token") {
    endSession();
    showToast(envelope.message);
  }
  return new ApiError(envelope);
}

export function configureApiClient(services: Pick<Services, "apiUrl" | "fetch">): void {
  client.setConfig({
    baseUrl: services.apiUrl,
    auth: () => getSessionToken() ?? undefined,
    // The generated client always passes a Request.
    fetch: (request) => sendRequest(services.fetch, request as Request),
  });
  client.interceptors.error.clear();
  client.interceptors.error.use(handleRequestError);
}
