import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";
import { createNameSearch } from "@/utils/search";

const CITIES: Api.City[] = [
  { id: 3448439, name: "São Paulo", region: "", country: "Brazil", lat: -23.5475, lng: -46.63611 },
  {
    id: 4950065,
    name: "Salem",
    region: "Massachusetts",
    country: "United States",
    lat: 42.51954,
    lng: -70.89672,
  },
];

const searchCities = createNameSearch(CITIES, (city) => [city.name]);

/** The stored `distanceKm` stands for the distance from any origin. */
export function buildListing(fields?: Partial<Api.DirectoryListing>): Api.DirectoryListing {
  return {
    id: randomUUID(),
    name: "Sample Rock Shop",
    type: "shop",
    description: "Tumbled stones and clusters.",
    lat: 51.534,
    lng: -0.128,
    distanceKm: 3,
    addressText: "1 Example Street",
    hours: "Weekends, 10:00 to 17:00",
    websiteUrl: "https://example.com",
    active: true,
    attribution: "",
    updatedAt: "2027-01-01T12:00:00Z",
    ...fields,
  };
}

export function createDirectoryRoutes({ listings }: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.ListCitiesData, readonly Api.City[]>("GET /cities", ({ query }) =>
      searchCities(query.q),
    ),
    defineRoute<Api.ListListingsData, Api.ListListingsResponse>(
      "GET /listings",
      ({ query: { type, radiusKm = Infinity } }) =>
        listings.getPage(
          (listing) =>
            Number(listing.distanceKm) <= Number(radiusKm) && (!type || listing.type === type),
        ),
    ),
    defineRoute<Api.GetListingData, Api.DirectoryListing>("GET /listings/{id}", ({ path }) =>
      listings.get(path.id),
    ),
  ];
}
