import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import type { FakeTable } from "./FakeTable";
import { buildCrystalPhoto } from "./crystals";
import { buildPhoto } from "./photos";
import { defineRoute, type FakeRoute } from "./route";
import { buildClaim } from "./vendors";

import type { EditableRow } from "@/api/editableResource";
import type * as Api from "@/api/generated";

export function buildReferencePhoto(fields?: Partial<Api.ReferencePhoto>): Api.ReferencePhoto {
  return {
    id: randomUUID(),
    crystalId: randomUUID(),
    photo: buildPhoto(),
    isEmbedded: false,
    createdAt: "2027-01-01T12:00:00Z",
    ...fields,
  };
}

export function buildStatistics(): Api.IdentificationStatistics {
  return { choiceCount: 0, firstCandidateRate: null, mostCorrectedCrystals: [] };
}

function createWriteRoutes<Row extends EditableRow, Body>(
  url: string,
  table: FakeTable<Row>,
  convertBody: (body: Body) => Partial<Row>,
): FakeRoute[] {
  type Data = { url: string; path: { id: string }; body: Body };

  return [
    defineRoute<Data, Row>(`POST ${url}`, ({ body }) => table.add(convertBody(body))),
    defineRoute<Data, Row>(`PATCH ${url}/{id}`, ({ path, body }) =>
      table.update(path.id, convertBody(body)),
    ),
    defineRoute<Data, void>(`DELETE ${url}/{id}`, ({ path }) => table.delete(path.id)),
  ];
}

function createReferencePhotoRoutes({ referencePhotos, photos }: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.ListReferencePhotosData, Api.ReferencePhoto[]>(
      "GET /reference-photos",
      ({ query }) => referencePhotos.rows.filter(({ crystalId }) => crystalId === query.crystalId),
    ),
    defineRoute<Api.CreateReferencePhotoData, Api.ReferencePhoto>(
      "POST /reference-photos",
      ({ body }) =>
        referencePhotos.add({ crystalId: body.crystalId, photo: photos.get(body.photoId) }),
    ),
    defineRoute<Api.DeleteReferencePhotoData, void>("DELETE /reference-photos/{id}", ({ path }) =>
      referencePhotos.delete(path.id),
    ),
  ];
}

export function createEditingRoutes(api: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.GetCrystalData, Api.Crystal>("GET /crystals/{id}", ({ path }) =>
      api.crystals.get(path.id),
    ),
    defineRoute<Api.GetIdentificationStatisticsData, Api.IdentificationStatistics>(
      "GET /identification-statistics",
      () => api.statistics,
    ),
    ...createWriteRoutes("/crystals", api.crystals, ({ photos, ...body }: Api.CrystalRequest) => ({
      ...body,
      ...(photos && { photos: photos.map(buildCrystalPhoto) }),
    })),
    ...createWriteRoutes("/articles", api.articles, (body: Api.ArticleRequest) => ({
      ...body,
      coverPhoto: body.coverPhotoId ? buildPhoto({ id: body.coverPhotoId }) : null,
    })),
    ...createWriteRoutes("/horoscopes", api.horoscopes, (body: Api.HoroscopeRequest) => body),
    ...createWriteRoutes("/listings", api.listings, (body: Api.DirectoryListingRequest) => body),
    ...createWriteRoutes("/vendors", api.vendors, (body: Api.VendorRequest) => ({
      ...body,
      claims: body.claims?.map(buildClaim),
    })),
    ...createReferencePhotoRoutes(api),
  ];
}
