/** The shape of the generated `…Data` type of an operation. */
interface OperationData {
  url: string;
  body?: unknown;
  path?: unknown;
  query?: unknown;
}

/** Query values arrive as strings, whatever their type in the schema. */
type RouteRequest<Data extends OperationData> = {
  body: NonNullable<Data["body"]>;
  path: NonNullable<Data["path"]>;
  query: { [Name in keyof NonNullable<Data["query"]>]: string };
};

export interface FakeRoute {
  /** Method and path template, such as "GET /crystals/{id}". */
  name: string;
  handle: (request: never) => unknown;
}

export class NotFoundError extends Error {}

/** Types a handler by an operation's generated `…Data` and `…Response` types. */
export function defineRoute<Data extends OperationData, Result>(
  name: `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} ${Data["url"]}`,
  handle: (request: RouteRequest<Data>) => Result,
): FakeRoute {
  return { name, handle };
}
