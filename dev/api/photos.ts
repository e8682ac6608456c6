import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";

export function buildPhoto({
  id = randomUUID(),
  ...fields
}: Partial<Api.PhotoUpload> = {}): Api.PhotoUpload {
  return {
    id,
    storageRef: `photos/${id}.jpg`,
    url: `https://example.com/photos/${id}`,
    thumbnailUrl: `https://example.com/photos/${id}/thumbnail`,
    width: 1024,
    height: 768,
    ...fields,
  };
}

export function createPhotoRoutes({ photos }: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.CreatePhotoData, Api.PhotoUpload>("POST /photos", ({ body }) =>
      photos.add({ id: body.id }),
    ),
  ];
}
