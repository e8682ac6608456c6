import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";

export function buildClaim(fields?: Partial<Api.VendorClaim>): Api.VendorClaim {
  return {
    practice: "transparency",
    statement: "Says it names every mine.",
    sourceUrl: "https://www.example.com/sourcing",
    verification: "self_declared",
    reviewedOn: "2027-01-02",
    isReviewDue: false,
    ...fields,
  };
}

export function buildVendor(fields?: Partial<Api.Vendor>): Api.Vendor {
  return {
    id: randomUUID(),
    name: "Sample Quartz Mine",
    kind: "mine",
    summary: "Digs its own stones",
    description: "A family pit that sells what it digs.",
    websiteUrl: "https://example.com",
    ethicalSourcing: false,
    sustainability: false,
    transparency: true,
    claims: [buildClaim()],
    crystalIds: [],
    updatedAt: "2027-01-01T12:00:00Z",
    ...fields,
  };
}

export function createVendorRoutes({ vendors }: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.ListVendorsData, Api.ListVendorsResponse>(
      "GET /vendors",
      ({ query: { crystalId, isReviewDue, search = "" } }) =>
        vendors.getPage(
          ({ name, crystalIds, claims }) =>
            name.includes(search) &&
            (!crystalId || crystalIds.includes(crystalId)) &&
            (!isReviewDue || claims.some((claim) => claim.isReviewDue)),
        ),
    ),
    defineRoute<Api.GetVendorData, Api.Vendor>("GET /vendors/{id}", ({ path }) =>
      vendors.get(path.id),
    ),
  ];
}
