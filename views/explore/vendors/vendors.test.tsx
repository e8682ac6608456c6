import { screen, waitForElementToBeRemoved } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Share } from "react-native";

import type { Vendor } from "@/api/generated";
import { FakeApi } from "@/dev/api/FakeApi";
import { buildClaim } from "@/dev/api/vendors";
import { fillField, pressControl } from "@/dev/testing/actions";
import { renderApp } from "@/dev/testing/renderApp";

function createApi() {
  const api = new FakeApi();
  const jade = api.crystals.add({ name: "Jade" });
  api.vendors.add({ name: "Jade Carver", crystalIds: [jade.id] });
  api.vendors.add({ name: "Quartz Mine", claims: [] });
  return api;
}

function openVendors(api = createApi()) {
  return renderApp({ api, path: "explore?section=vendors", isSignedIn: false });
}

function openVendor(fields?: Partial<Vendor>, api = new FakeApi()) {
  return renderApp({ api, path: `vendors/${api.vendors.add(fields).id}`, isSignedIn: false });
}

describe("the vendor list", () => {
  it("opens from another section of Explore", async () => {
    await renderApp({ api: createApi(), path: "explore?section=industry" });

    await pressControl("Vendors", "tab");

    expect(await screen.findByText("Jade Carver")).toBeOnTheScreen();
  });

  it("says when a vendor has no claims", async () => {
    await openVendors();

    expect(await screen.findByLabelText(/^Quartz Mine.*No sourcing claims/)).toBeOnTheScreen();
  });

  it("asks for vendors with every selected practice", async () => {
    const { api } = await openVendors();

    await pressControl("Ethical sourcing", "checkbox");
    await pressControl("Transparency", "checkbox");

    const expectedQuery = { ethicalSourcing: "true", transparency: "true" };
    expect(api.getRequests("GET /vendors").at(-1)?.query).toEqual(expectedQuery);
  });

  it("filters by crystal", async () => {
    await openVendors();
    await screen.findByText("Quartz Mine");

    await pressControl("Filter by: Crystal");
    await pressControl(/^Jade/, "option");
    await waitForElementToBeRemoved(() => screen.queryByText("Quartz Mine"));

    expect(screen.getByText("Jade Carver")).toBeOnTheScreen();
  });

  it("offers to clear a search that matches nothing", async () => {
    await openVendors();
    await fillField("Search vendors", "opal");

    await pressControl("Clear filters");

    expect(await screen.findByText("Quartz Mine")).toBeOnTheScreen();
  });

  it("explains an empty list", async () => {
    await openVendors(new FakeApi());

    expect(await screen.findByText("No vendors yet")).toBeOnTheScreen();
  });

  it("loads on Retry after a failure", async () => {
    const api = createApi();
    api.refuseRoute("GET /vendors");
    await openVendors(api);
    api.restoreRoute("GET /vendors");

    await pressControl("Retry");

    expect(await screen.findByText("Jade Carver")).toBeOnTheScreen();
  });
});

describe("Vendor Detail", () => {
  it("shows a badge's claim, verification and review date", async () => {
    await openVendor({ claims: [buildClaim({ verification: "independently_checked" })] });

    expect(await screen.findByText("Says it names every mine.")).toBeOnTheScreen();
    expect(screen.getByText("Independently checked")).toBeOnTheScreen();
    expect(screen.getByText("Reviewed 2 January 2027")).toBeOnTheScreen();
  });

  it("marks each practice that has no claim", async () => {
    await openVendor({ claims: [buildClaim()] });

    expect(await screen.findAllByText(/No claim on record/)).toHaveLength(2);
  });

  it("warns about a claim that is due for review", async () => {
    await openVendor({ claims: [buildClaim({ isReviewDue: true })] });

    expect(await screen.findByText(/over a year ago/)).toBeOnTheScreen();
  });

  it.each([
    ["Visit website", "button", "https://example.com"],
    ["Source: example.com", "link", "https://www.example.com/sourcing"],
  ])("opens %s in the in-app browser", async (label, role, expectedUrl) => {
    await openVendor();

    await pressControl(label, role);

    expect(openBrowserAsync).toHaveBeenCalledWith(expectedUrl);
  });

  it("shares the questions to ask", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await openVendor();

    await pressControl("Share", "link");

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("heated, dyed") });
  });

  it("opens the guide entry of a crystal beyond the first rows", async () => {
    const api = new FakeApi();
    const names = ["Agate", "Beryl", "Coral", "Diopside", "Epidote"];
    await openVendor({ crystalIds: names.map((name) => api.crystals.add({ name }).id) }, api);

    await pressControl("Show 1 more", "link");
    await pressControl(/^Epidote/);

    expect(await screen.findByRole("heading", { name: "Epidote" })).toBeOnTheScreen();
  });

  it("leads from a removed vendor to the list", async () => {
    await renderApp({ api: createApi(), path: "vendors/removed" });

    await pressControl("Browse vendors");

    expect(await screen.findByText("Jade Carver")).toBeOnTheScreen();
  });
});

it("opens a related vendor from a guide entry", async () => {
  const api = createApi();
  await renderApp({ api, path: `crystals/${api.crystals.rows[0].id}` });

  await pressControl(/^Jade Carver/);

  expect(await screen.findByText("Behind the badges")).toBeOnTheScreen();
});
