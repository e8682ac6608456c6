import { type FakeRoute, NotFoundError } from "./route";

import type { ErrorEnvelope } from "@/api/generated";

const NOT_FOUND_ENVELOPE = { code: "not_found", message: "We couldn't find that.", fields: {} };

interface ReceivedRequest {
  routeName: string;
  headers: Headers;
  path: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
}

type Refusal = Partial<ErrorEnvelope> & { status: number };

function matchRoute(route: FakeRoute, requestLine: string): RegExpMatchArray | null {
  return requestLine.match(`^${route.name.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
}

async function readBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get("Content-Type") ?? "";
  if (contentType.startsWith("multipart/")) {
    // React Native's type for FormData hides Node's iterable one.
    const parts = (await request.formData()) as unknown as Iterable<[string, unknown]>;
    const body: Record<string, unknown> = {};
    for (const [name, value] of parts)
      body[name] = name in body ? [body[name], value].flat() : value;
    return body;
  }
  return contentType === "application/json" ? request.json() : undefined;
}

/** Answers `fetch` from a list of routes. A test can make it refuse a route or drop the connection. */
export abstract class FakeServer {
  isReachable = true;
  protected abstract readonly routes: FakeRoute[];
  private readonly requests: ReceivedRequest[] = [];
  private readonly refusals = new Map<string, Refusal>();
  private readonly droppedRouteNames = new Set<string>();

  refuseRoute(routeName: string, refusal: Refusal = { status: 500 }): void {
    this.refusals.set(this.checkRouteName(routeName), refusal);
  }

  restoreRoute(routeName: string): void {
    this.refusals.delete(this.checkRouteName(routeName));
  }

  /** The route handles its next request, but the connection fails before the response arrives. */
  dropNextResponse(routeName: string): void {
    this.droppedRouteNames.add(this.checkRouteName(routeName));
  }

  getRequests(routeName: string): ReceivedRequest[] {
    this.checkRouteName(routeName);
    return this.requests.filter((request) => request.routeName === routeName);
  }

  readonly fetch: typeof fetch = async (input) => {
    if (!this.isReachable) throw new TypeError("Network request failed");

    const request = input as Request;
    const url = new URL(request.url);
    const requestLine = `${request.method} ${url.pathname}`;
    const route = this.routes.find((candidate) => matchRoute(candidate, requestLine));
    if (!route) {
      console.error(`The fake API has no route for ${requestLine}`);
      return Response.json(NOT_FOUND_ENVELOPE, { status: 404 });
    }

    const response = this.buildResponse(route, {
      routeName: route.name,
      headers: request.headers,
      path: { ...matchRoute(route, requestLine)?.groups },
      query: Object.fromEntries(url.searchParams),
      body: await readBody(request),
    });
    if (this.droppedRouteNames.delete(route.name)) throw new TypeError("Network request failed");
    return response;
  };

  private buildResponse(route: FakeRoute, request: ReceivedRequest): Response {
    this.requests.push(request);

    const refusal = this.refusals.get(route.name);
    if (refusal) {
      const { status, code = "server_error", message = "The request failed.", fields } = refusal;
      return Response.json({ code, message, fields: fields ?? {} }, { status });
    }

    try {
      const result = route.handle(request as never);
      if (result instanceof Response) return result;
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    } catch (error) {
      if (error instanceof NotFoundError) return Response.json(NOT_FOUND_ENVELOPE, { status: 404 });
      throw error;
    }
  }

  /** A misspelt name would let "no request was sent" pass for the wrong reason. */
  private checkRouteName(routeName: string): string {
    if (this.routes.some((route) => route.name === routeName)) return routeName;
    throw new Error(`routeName="${routeName}" is not a route of the fake API`);
  }
}
