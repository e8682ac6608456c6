import type { core } from "zod";

const REQUIRED_MESSAGE = "This can't be empty.";
const INVALID_MESSAGE = "Check this value.";
const FORMAT_MESSAGES: Record<string, string> = {
  email: "Enter an email address, like you@example.com.",
  url: "Enter a full web address, starting with https://.",
};

/** Words a zod issue for users, so that forms can validate with the API's generated schemas. */
export function describeValidationIssue(issue: core.$ZodRawIssue): string {
  if ((issue.input ?? "") === "") return REQUIRED_MESSAGE;

  switch (issue.code) {
    case "too_small":
      if (issue.origin === "string") return `Use at least ${issue.minimum} characters.`;
      if (issue.origin === "array") return `Choose at least ${issue.minimum}.`;
      return `Enter ${issue.minimum} or more.`;
    case "too_big":
      if (issue.origin === "string") return `Use at most ${issue.maximum} characters.`;
      if (issue.origin === "array") return `Choose at most ${issue.maximum}.`;
      return `Enter ${issue.maximum} or less.`;
    case "invalid_format":
      return FORMAT_MESSAGES[issue.format] ?? "Check how this is written.";
    case "invalid_union":
      // The API describes an optional web address as a union of a URL and the empty string.
      return issue.errors[0]?.[0]?.message ?? INVALID_MESSAGE;
    default:
      return INVALID_MESSAGE;
  }
}
