/** Failures that arise on the phone, in the user's words. The server supplies all other messages. */
const CLIENT_ERROR_MESSAGES = {
  offline: "You're offline",
  timeout: "That took too long. Please try again.",
  download_interrupted: "The download stopped. Check your connection and try again.",
  file_not_saved: "We couldn't save the file. Free some space on your phone and try again.",
  identification_failed: "Identification failed, try again",
  session_changed: "You've switched accounts. Please try again.",
  unexpected_error: "Something went wrong. Please try again.",
};

interface ApiErrorDetails {
  code: string;
  message: string;
  fields?: Record<string, string[]>;
}

/** The one error that a request rejects with. `message` can be shown to the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string[]>;

  constructor({ code, message, fields = {} }: ApiErrorDetails, cause?: unknown) {
    super(message, { cause });
    this.name = "ApiError";
    this.code = code;
    this.fields = fields;
  }
}

export function createClientError(
  code: keyof typeof CLIENT_ERROR_MESSAGES,
  cause?: unknown,
): ApiError {
  return new ApiError({ code, message: CLIENT_ERROR_MESSAGES[code] }, cause);
}

/** Keeps the technical message of any other error, such as a schema mismatch, off the screen. */
export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : createClientError("unexpected_error", error);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Catches a deletion's error. After a lost response, its repeat finds the record already gone. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, "not_found")) throw error;
}
