import type { ImportReport } from "@/api/generated";
import type { PageHeadingProps } from "@/components/PageHeading";
import { formatCount } from "@/utils/formatCount";

type ImportOutcome = "ambiguous" | "invalid" | "nothingNew" | "overLimit" | "ready";

/** Counts invalid rows too, so that the user hears of the limit before fixing them. */
export function exceedsCapacity({
  newCount,
  invalidCount,
  remainingCapacity,
}: ImportReport): boolean {
  return newCount + invalidCount > (remainingCapacity ?? Infinity);
}

/** Returns the first condition that blocks the import, or "ready". */
export function getImportOutcome(report: ImportReport): ImportOutcome {
  if (report.needsDateOrder || report.needsDecimalMark) return "ambiguous";
  if (report.invalidCount > 0) return "invalid";
  if (report.newCount === 0) return "nothingNew";
  return exceedsCapacity(report) ? "overLimit" : "ready";
}

export function describeImportOutcome(report: ImportReport): PageHeadingProps {
  const stones = formatCount(report.newCount, "stone");

  switch (getImportOutcome(report)) {
    case "ambiguous":
      return { title: "Help us read this", message: "Some values could mean two things." };
    case "invalid":
      return {
        title: `${formatCount(report.invalidCount, "row needs", "rows need")} fixing`,
        message: "Fix your sheet and choose it again, or go back and match the column to Notes.",
      };
    case "nothingNew":
      return { title: "Nothing new here", message: "Every row is already in your collection." };
    case "overLimit":
      return { title: `No room for ${stones}`, message: "Nothing has been added." };
    case "ready":
      return { title: `${stones} ready`, message: "Have a look. Nothing has been added yet." };
  }
}
