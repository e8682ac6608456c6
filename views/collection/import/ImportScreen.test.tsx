import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import type { ImportReport } from "@/api/generated";
import { FakeApi } from "@/dev/api/FakeApi";
import { buildImportReport, buildImportRow } from "@/dev/api/catalogue";
import { pressAlertButton, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const ROUTE = "POST /items/import";

function createApi(report?: Partial<ImportReport>) {
  const api = new FakeApi();
  api.importReport = buildImportReport(report);
  return api;
}

async function chooseFile(api: FakeApi, size = 100) {
  const asset = { uri: "file:///stones.csv", name: "stones.csv", size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const { services } = await renderApp({ api, path: "collection" });
  await pressControl("Import a spreadsheet");
  await pressControl("Choose a CSV file");
  return services;
}

async function openPreview(api: FakeApi) {
  await chooseFile(api);
  await pressControl("Preview stones");
}

it("shows imported stones in the collection", async () => {
  await openPreview(createApi());

  await pressControl("Import 1 stone");
  await pressControl("See your collection");

  expect(await screen.findByRole("button", { name: "Geode" })).toBeOnTheScreen();
});

it("sends only a dry run before the user confirms", async () => {
  const api = createApi();

  await openPreview(api);

  expect(api.getRequests(ROUTE)).toMatchObject([{ body: { dryRun: "true" } }]);
});

it("imports with a changed column", async () => {
  const api = createApi();
  await chooseFile(api);

  await pressControl("Size: Leave out");
  await pressControl(/^Notes/, "option");
  await pressControl("Preview stones");
  await pressControl("Import 1 stone");

  await screen.findByText("1 stone added");
  expect(api.getRequests(ROUTE).at(-1)?.body).toMatchObject({
    columnFields: ["custom_name", "notes"],
  });
});

it("goes back from the preview to the columns", async () => {
  await openPreview(createApi());

  await pressControl("Back");

  expect(await screen.findByText("Match the columns")).toBeOnTheScreen();
});

it("takes another file at the columns step", async () => {
  await chooseFile(createApi());
  const asset = { uri: "file:///fossils.csv", name: "fossils.csv", size: 100, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  await pressControl("Choose another file");

  expect(await screen.findByText(/how we read fossils.csv/)).toBeOnTheScreen();
});

it("asks before discarding a changed column", async () => {
  const services = await chooseFile(createApi());
  await pressControl("Size: Leave out");
  await pressControl(/^Notes/, "option");

  await pressControl("Back");
  await pressAlertButton(services, "Keep editing");

  expect(screen.getByRole("button", { name: "Size: Notes" })).toBeOnTheScreen();
});

it("keeps the matched columns when their check fails", async () => {
  const api = createApi();
  await chooseFile(api);
  await pressControl("Size: Leave out");
  await pressControl(/^Notes/, "option");
  api.refuseRoute(ROUTE);
  await pressControl("Preview stones");
  await screen.findByText("This didn't load");

  await pressControl("Back");

  expect(await screen.findByRole("button", { name: "Size: Notes" })).toBeOnTheScreen();
});

it("checks again with the chosen date order", async () => {
  const api = createApi({ needsDateOrder: true });
  await openPreview(api);
  api.importReport = buildImportReport();

  await pressControl("2 January", "radio");

  await screen.findByText("1 stone ready");
  expect(api.getRequests(ROUTE).at(-1)?.body).toMatchObject({ dateOrder: "month_first" });
});

it("shows a row's error instead of the import button", async () => {
  const rows = [buildImportRow({ status: "invalid", messages: ["Price is negative."] })];

  await openPreview(createApi({ rows, invalidCount: 1 }));

  expect(await screen.findByText("Price is negative.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Import 1 stone" })).toBeNull();
});

it("tells a free user about the limit", async () => {
  await openPreview(createApi({ newCount: 30, remainingCapacity: 25 }));

  expect(await screen.findByText(/room for 25 more stones/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "See plans" })).toBeOnTheScreen();
});

it("shows why the server cannot read the file", async () => {
  const api = createApi();
  api.refuseRoute(ROUTE, { status: 400, code: "invalid_csv", message: "This file is empty." });

  await chooseFile(api);

  expect(await screen.findByText("This file is empty.")).toBeOnTheScreen();
});

it("refuses a large file without uploading it", async () => {
  const api = createApi();

  await chooseFile(api, 6_000_000);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)).toEqual([]);
});
