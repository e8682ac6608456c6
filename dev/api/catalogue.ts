import type { FakeApi } from "./FakeApi";
import { buildItem } from "./collection";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";

export function buildImportRow(fields?: Partial<Api.ImportRow>): Api.ImportRow {
  const item = { ...buildItem({ customName: "Geode" }), source: "" };
  return {
    rowNumber: 2,
    status: "new",
    messages: [],
    catalogueNumber: null,
    categoryName: "",
    item,
    ...fields,
  };
}

export function buildImportReport(fields?: Partial<Api.ImportReport>): Api.ImportReport {
  return {
    columns: [
      { header: "Title", field: "custom_name", samples: ["Geode"] },
      { header: "Size", field: "ignored", samples: ["4 cm"] },
    ],
    rows: [buildImportRow()],
    newCount: 1,
    duplicateCount: 0,
    invalidCount: 0,
    needsDateOrder: false,
    needsDecimalMark: false,
    remainingCapacity: null,
    ...fields,
  };
}

export function createCatalogueRoutes(api: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.ExportItemsData, Response>("GET /items/export", () => new Response("ZIP")),
    defineRoute<Api.CreateLabelSheetData, Response>(
      "POST /items/labels",
      () => new Response("PDF"),
    ),
    defineRoute<Api.ImportItemsData, Api.ImportReport>("POST /items/import", ({ body }) => {
      if (!body.dryRun) api.importReport.rows.forEach(({ item }) => api.items.add(item));
      return api.importReport;
    }),
  ];
}
