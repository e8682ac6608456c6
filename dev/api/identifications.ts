import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { buildPhoto } from "./photos";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";

export function buildIdentification(fields?: Partial<Api.Identification>): Api.Identification {
  const photo = buildPhoto({ id: fields?.photoId ?? undefined });

  return {
    id: randomUUID(),
    userId: randomUUID(),
    photoId: photo.id,
    photo,
    status: "done",
    candidates: [],
    tip: "Try again in daylight, with the stone on a plain background.",
    chosenCrystalId: null,
    angles: [],
    remainingAngleCount: 2,
    questions: [],
    answers: [],
    createdAt: "2027-01-05T12:00:00Z",
    ...fields,
  };
}

/** There is no worker: a new job stays pending until the test updates its row. */
export function createIdentificationRoutes({ identifications, photos }: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.ListIdentificationsData, Api.PaginatedIdentificationSummaryList>(
      "GET /identifications",
      ({ query }) => identifications.getPage(({ status }) => status === query.status),
    ),
    defineRoute<Api.CreateIdentificationData, Api.Identification>(
      "POST /identifications",
      ({ body }) => identifications.add({ ...body, status: "pending" }),
    ),
    defineRoute<Api.GetIdentificationData, Api.Identification>(
      "GET /identifications/{id}",
      ({ path }) => identifications.get(path.id),
    ),
    defineRoute<Api.AddIdentificationAngleData, Api.Identification>(
      "POST /identifications/{id}/angles",
      ({ path, body }) => {
        const identification = identifications.get(path.id);
        identification.angles.push({
          id: randomUUID(),
          status: "pending",
          photo: photos.get(body.photoId),
        });
        return identification;
      },
    ),
    defineRoute<Api.ReplaceIdentificationAnswersData, Api.Identification>(
      "PUT /identifications/{id}/answers",
      ({ path, body }) => identifications.update(path.id, body),
    ),
  ];
}
