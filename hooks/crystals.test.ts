import { guideQuery } from "./crystals";

import { configureApiClient } from "@/api/client";
import { createQueryClient } from "@/api/queryClient";
import { buildCrystal } from "@/dev/api/crystals";
import { writeStoredValue } from "@/utils/deviceStorage";

const STORED_GUIDE = { etag: 'W/"1"', crystals: [buildCrystal()] };
const fetchResponse = jest.fn();

function refreshGuide(response) {
  fetchResponse.mockResolvedValue(response);
  configureApiClient({ apiUrl: "https://example.com", fetch: fetchResponse });
  return createQueryClient().fetchQuery(guideQuery);
}

function getSentEtag() {
  const [request] = fetchResponse.mock.lastCall;
  return request.headers.get("If-None-Match");
}

it("sends the stored guide's ETag", async () => {
  writeStoredValue("guide", STORED_GUIDE);

  await refreshGuide(new Response(null, { status: 304 }));

  expect(getSentEtag()).toBe('W/"1"');
});

it("keeps the stored guide when the server answers 304", async () => {
  writeStoredValue("guide", STORED_GUIDE);

  expect(await refreshGuide(new Response(null, { status: 304 }))).toEqual(STORED_GUIDE);
});

it("replaces the stored guide and its ETag when the guide has changed", async () => {
  writeStoredValue("guide", STORED_GUIDE);
  const crystals = [buildCrystal({ name: "Pyrite" })];

  const guide = await refreshGuide(Response.json(crystals, { headers: { ETag: 'W/"2"' } }));

  expect(guide).toEqual({ etag: 'W/"2"', crystals });
});

it("sends no ETag when the stored guide does not match the schema", async () => {
  writeStoredValue("guide", { etag: 'W/"1"', crystals: [{ name: "Amethyst" }] });

  await refreshGuide(Response.json([]));

  expect(getSentEtag()).toBeNull();
});

it("reports a server error instead of treating it as unchanged", async () => {
  writeStoredValue("guide", STORED_GUIDE);
  const envelope = { code: "server_error", message: "The request failed.", fields: {} };

  const refresh = refreshGuide(Response.json(envelope, { status: 500 }));

  await expect(refresh).rejects.toMatchObject({ code: "server_error" });
});
