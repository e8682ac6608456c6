import { screen } from "@testing-library/react-native";

import type { VendorClaim } from "@/api/generated";
import { FakeApi } from "@/dev/api/FakeApi";
import { buildClaim } from "@/dev/api/vendors";
import { fillField, pressControl } from "@/dev/testing/actions";
import { renderEditor } from "@/dev/testing/renderEditor";

async function openVendor(claims: VendorClaim[]) {
  const api = new FakeApi();
  const crystal = api.crystals.add({ name: "Citrine" });
  const vendor = api.vendors.add({ name: "Quartz Mine", claims });
  await renderEditor(api, "Vendors", /^Quartz Mine/);
  return { vendor, crystal };
}

async function saveVendor() {
  await pressControl("Save");
  await screen.findByText("Saved");
}

it("refuses a badge whose evidence is blank", async () => {
  await openVendor([]);
  await pressControl("Sustainability");
  await fillField("Evidence", "  ");
  await fillField("Source link", "https://example.com");

  await pressControl("Save");

  expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
});

it("removes one badge and keeps the other's evidence", async () => {
  const keptClaim = buildClaim({ practice: "transparency", statement: "Names each mine." });
  const { vendor } = await openVendor([buildClaim({ practice: "sustainability" }), keptClaim]);

  await pressControl("Remove sustainability");
  await saveVendor();

  expect(vendor.claims).toEqual([keptClaim]);
});

it("marks an overdue claim as reviewed today", async () => {
  jest.setSystemTime(new Date(2027, 0, 9));
  const { vendor } = await openVendor([
    buildClaim({ reviewedOn: "2025-06-01", isReviewDue: true }),
  ]);

  await pressControl("Mark as reviewed");
  await saveVendor();

  expect(vendor.claims).toMatchObject([{ reviewedOn: "2027-01-09" }]);
});

it("links a crystal", async () => {
  const { vendor, crystal } = await openVendor([]);

  await pressControl("Link crystals");
  await pressControl(/^Citrine/, "option");
  await pressControl("Close");
  await saveVendor();

  expect(vendor.crystalIds).toEqual([crystal.id]);
});
