import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { buildPhoto } from "./photos";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";

export function buildCategory(fields?: Partial<Api.Category>): Api.Category {
  return { id: randomUUID(), userId: randomUUID(), name: "Quartz", ...fields };
}

export function buildItem(fields?: Partial<Api.CollectionItem>): Api.CollectionItem {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    catalogueNumber: 1,
    crystalId: null,
    customCrystalName: "",
    customName: "",
    categoryId: null,
    identificationId: null,
    photoIds: fields?.photos?.map(({ id }) => id) ?? [],
    photos: [],
    notes: "",
    intention: "",
    storageLocation: "",
    acquiredOn: null,
    source: "",
    locality: "",
    price: null,
    currency: "",
    weightGrams: null,
    createdAt: "2027-01-01T12:00:00Z",
    updatedAt: "2027-01-01T12:00:00Z",
    ...fields,
  };
}

export function createCategoryRoutes({ categories }: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.ListCategoriesData, Api.Category[]>("GET /categories", () => categories.rows),
    defineRoute<Api.CreateCategoryData, Api.Category>("POST /categories", ({ body }) =>
      categories.add(body),
    ),
    defineRoute<Api.UpdateCategoryData, Api.Category>("PATCH /categories/{id}", ({ path, body }) =>
      categories.update(path.id, body),
    ),
    defineRoute<Api.DeleteCategoryData, void>("DELETE /categories/{id}", ({ path }) =>
      categories.delete(path.id),
    ),
  ];
}

function expandPhotos(body: Api.CollectionItemRequest): Partial<Api.CollectionItem> {
  return body.photoIds ? { ...body, photos: body.photoIds.map((id) => buildPhoto({ id })) } : body;
}

export function createItemRoutes({ items }: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.ListItemsData, Api.ListItemsResponse>("GET /items", () => items.getPage()),
    defineRoute<Api.CreateItemData, Api.CollectionItem>("POST /items", ({ body }) =>
      items.add(expandPhotos(body)),
    ),
    defineRoute<Api.UpdateItemData, Api.CollectionItem>("PATCH /items/{id}", ({ path, body }) =>
      items.update(path.id, expandPhotos(body)),
    ),
    defineRoute<Api.DeleteItemData, void>("DELETE /items/{id}", ({ path }) =>
      items.delete(path.id),
    ),
  ];
}
