import type { ReactNode } from "react";

import { PreviewRow } from "./PreviewRow";

import type { ImportReport } from "@/api/generated";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useCrystalsById } from "@/hooks/crystals";
import { formatCount } from "@/utils/formatCount";

export function PreviewRows({ report }: { report: ImportReport }): ReactNode {
  const crystalsById = useCrystalsById();
  const sections = [
    { status: "invalid", title: "To fix", rowCount: report.invalidCount },
    { status: "new", title: "New stones", rowCount: report.newCount },
    { status: "duplicate", title: "Already in your collection", rowCount: report.duplicateCount },
  ].filter(({ rowCount }) => rowCount > 0);

  return sections.map(({ status, title, rowCount }) => {
    const rows = report.rows.filter((row) => row.status === status);
    const hiddenCount = rowCount - rows.length;

    return (
      <Section key={status} title={title}>
        <RowGroup>
          {rows.map((row) => (
            <PreviewRow
              key={row.rowNumber}
              row={row}
              crystal={crystalsById.get(row.item.crystalId)}
            />
          ))}
          {hiddenCount > 0 && (
            <Text secondary paddingVertical={10}>
              {formatCount(hiddenCount, rows.length > 0 ? "more row" : "row")}
            </Text>
          )}
        </RowGroup>
      </Section>
    );
  });
}
