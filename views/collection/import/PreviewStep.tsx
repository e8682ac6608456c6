import type { ReactNode } from "react";

import { ConventionQuestion } from "./ConventionQuestion";
import { PreviewRows } from "./PreviewRows";
import { describeImportOutcome, exceedsCapacity } from "./importOutcome";

import type { DateOrder, DecimalMark, ImportReport } from "@/api/generated";
import { ListSkeleton } from "@/components/ListSkeleton";
import { Notice } from "@/components/Notice";
import { PageHeading } from "@/components/PageHeading";
import { ScreenBody } from "@/components/ScreenBody";
import type { ImportOptions } from "@/hooks/itemImport";
import { formatCount } from "@/utils/formatCount";

const CHECKING_HEADING = { title: "Checking your rows", message: "This takes a moment." };
const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: "1 February",
  month_first: "2 January",
};
const DECIMAL_MARK_LABELS: Record<DecimalMark, string> = {
  point: "1.5 (point)",
  comma: "1,5 (comma)",
};

interface PreviewStepProps {
  report: ImportReport;
  options: ImportOptions;
  /** True while `report` still describes the previous options. */
  isChecking: boolean;
  footer: ReactNode;
  onChangeOptions: (options: ImportOptions) => void;
}

export function PreviewStep({
  report,
  options,
  isChecking,
  footer,
  onChangeOptions,
}: PreviewStepProps): ReactNode {
  return (
    <ScreenBody footer={footer}>
      <PageHeading {...(isChecking ? CHECKING_HEADING : describeImportOutcome(report))} />
      {exceedsCapacity(report) && (
        <Notice
          icon="albums-outline"
          fill="$warningBackground"
          message={`Your free plan has room for ${formatCount(report.remainingCapacity ?? 0, "more stone")}. Subscribe to import them all.`}
        />
      )}
      {(report.needsDateOrder || options.dateOrder !== undefined) && (
        <ConventionQuestion
          question="In your sheet, which day is 01/02?"
          labels={DATE_ORDER_LABELS}
          value={options.dateOrder}
          onChange={(dateOrder) => onChangeOptions({ ...options, dateOrder })}
        />
      )}
      {(report.needsDecimalMark || options.decimalMark !== undefined) && (
        <ConventionQuestion
          question="How does your sheet write one and a half?"
          labels={DECIMAL_MARK_LABELS}
          value={options.decimalMark}
          onChange={(decimalMark) => onChangeOptions({ ...options, decimalMark })}
        />
      )}
      {isChecking ? <ListSkeleton /> : <PreviewRows report={report} />}
    </ScreenBody>
  );
}
